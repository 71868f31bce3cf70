import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';

/** A card that opens a certificate or a questionnaire. `badges` hold StatusBadge's props. */
export function SummaryCard({ icon, hue, title, summary, badges, onPress }) {
  return (
    <SurfaceCard onPress={onPress}>
      <Row>
        <IconTile icon={icon} hue={hue} size={56} />
        <Column gap="xxs" isFlexible>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" tone="tertiary">
            {summary}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      <Row gap="sm" isWrapping>
        {badges.filter(Boolean).map((badge) => (
          <StatusBadge key={badge.label} hue="neutral" {...badge} />
        ))}
      </Row>
    </SurfaceCard>
  );
}
