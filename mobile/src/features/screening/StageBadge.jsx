import { useTranslation } from 'react-i18next';

import { useIsDelegated } from './use-delegation';
import { StatusBadge } from '../../components/Badge';

const HUES_BY_STAGE = {
  new: 'info',
  screened: 'accent',
  interviewed: 'success',
  rejected: 'neutral',
};

export function StageBadge({ candidate }) {
  const { t } = useTranslation();
  const isDelegated = useIsDelegated(candidate.companyId);
  const { stage } = candidate;
  if (isDelegated(candidate) && (stage === 'new' || stage === 'screened')) {
    return <StatusBadge label={t('screening.delegation.badge')} hue="teal" />;
  }
  return <StatusBadge label={t(`screening.stages.${stage}`)} hue={HUES_BY_STAGE[stage]} />;
}
