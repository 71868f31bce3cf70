import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';

export const RISK_STYLES = {
  low: { icon: ShieldCheck, hue: 'success' },
  medium: { icon: ShieldAlert, hue: 'warning' },
  high: { icon: ShieldX, hue: 'danger' },
  incomplete: { icon: ShieldEllipsis, hue: 'neutral' },
};

/** A risk level as an icon, a word and a color. */
export function RiskBadge({ level }) {
  const { t } = useTranslation();
  return <StatusBadge {...RISK_STYLES[level]} label={t(`partners.levels.${level}`)} />;
}
