import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';

const HUES_BY_STAGE = {
  new: 'info',
  screened: 'accent',
  interviewed: 'success',
  rejected: 'neutral',
};

export function StageBadge({ candidate: { stage, orderId } }) {
  const { t } = useTranslation();
  if (orderId && (stage === 'new' || stage === 'screened')) {
    return <StatusBadge label={t('screening.delegation.badge')} hue="teal" />;
  }
  return <StatusBadge label={t(`screening.stages.${stage}`)} hue={HUES_BY_STAGE[stage]} />;
}
