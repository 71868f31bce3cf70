import Bandage from 'lucide-react-native/icons/bandage';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';

const SUGGESTIONS = [
  { name: 'wages', icon: HandCoins, hue: 'warning' },
  { name: 'dismissal', icon: DoorOpen, hue: 'pink' },
  { name: 'contract', icon: FilePenLine, hue: 'info' },
  { name: 'probation', icon: CalendarClock, hue: 'accent' },
  { name: 'injury', icon: Bandage, hue: 'teal' },
];

/** An empty conversation, with common questions that one tap asks. */
export function LegalWelcome({ isDisabled, onAsk }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Column gap="xs" align="center">
        <IconTile icon={Scale} size={56} isRound />
        <AppText variant="heading" align="center">
          {t('legal.welcome.title')}
        </AppText>
        <AppText variant="small" tone="tertiary" align="center">
          {t('legal.welcome.message')}
        </AppText>
      </Column>
      <RowGroup>
        {SUGGESTIONS.map(({ name, icon, hue }) => {
          const question = t(`legal.suggestions.${name}.question`);
          return (
            <ListRow
              key={name}
              icon={icon}
              hue={hue}
              title={t(`legal.suggestions.${name}.topic`)}
              subtitle={question}
              isDisabled={isDisabled}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </RowGroup>
    </Column>
  );
}
