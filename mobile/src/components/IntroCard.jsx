import { AppText } from './AppText';
import { Button } from './Button';
import { HeroCard } from './HeroCard';

/** A HeroCard that says what a screen is for. `action` holds the props of its Button. */
export function IntroCard({ label, title, caption, action }) {
  return (
    <HeroCard label={label} caption={caption} footer={<Button variant="onHero" {...action} />}>
      <AppText variant="title" tone="onHero">
        {title}
      </AppText>
    </HeroCard>
  );
}
