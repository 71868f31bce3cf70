import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';

const TERMS = [
  { name: 'sharing', icon: Send, hue: 'accent' },
  { name: 'masking', icon: EyeOff, hue: 'teal' },
  { name: 'accuracy', icon: CircleAlert, hue: 'warning' },
];

export function ConsentTerms() {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {TERMS.map(({ name, icon, hue }) => (
        <Row key={name} align="flex-start" accessible>
          <IconTile icon={icon} hue={hue} size={40} />
          <Column gap="xxs" isFlexible>
            <AppText variant="strong">{t(`ai.terms.${name}.title`)}</AppText>
            <AppText variant="small" tone="secondary">
              {t(`ai.terms.${name}.text`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
