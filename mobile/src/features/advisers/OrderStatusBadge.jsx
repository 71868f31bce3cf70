import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';

const HUES_BY_STATUS = {
  submitted: 'info',
  quoted: 'warning',
  paid: 'teal',
  in_progress: 'accent',
  done: 'success',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`orders.statuses.${status}`)} hue={HUES_BY_STATUS[status]} />;
}
