import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';

/** The card above an AI tool's history. `action` holds the props of its Button. */
export function ToolHero({ label, title, caption, action }) {
  return (
    <HeroCard label={label} caption={caption} footer={<Button variant="onHero" {...action} />}>
      <AppText variant="title" tone="onHero">
        {title}
      </AppText>
    </HeroCard>
  );
}
