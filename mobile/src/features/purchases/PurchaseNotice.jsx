import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../components/Notice';

const APPEARANCE_BY_STATUS = {
  cancelled: { hue: 'neutral' },
  pending: { hue: 'warning', icon: Clock },
  unverified: { hue: 'warning', icon: Clock },
  revoked: { hue: 'warning' },
  restored: { hue: 'success' },
  restored_others: { hue: 'neutral' },
  nothing_to_restore: { hue: 'neutral' },
};

/** The outcome of the last action of `usePurchase()`. A completed purchase needs no notice. */
export function PurchaseNotice({ purchase: { status, error } }) {
  const { t } = useTranslation();
  if (error) return <ErrorNotice error={error} />;
  if (!APPEARANCE_BY_STATUS[status]) return null;
  return (
    <Notice
      {...APPEARANCE_BY_STATUS[status]}
      title={t(`purchases.outcomes.${status}.title`)}
      message={t(`purchases.outcomes.${status}.message`)}
    />
  );
}

export function NoStoreNotice() {
  const { t } = useTranslation();
  return <Notice title={t('purchases.noStore.title')} message={t('purchases.noStore.message')} />;
}
