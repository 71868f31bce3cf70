import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useProfile } from '../../data/use-profile';
import { useOpenRoute } from '../../navigation/routes';

const ADVISER_ROUTE = 'AdviserChat';

/** The notice that goes with every legal output. Staff have no adviser, so they get no button. */
export function LegalNotice() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const hasAdviser = useProfile().role !== 'adviser';
  const action = { label: t('legal.notice.askAdviser'), onPress: () => openRoute(ADVISER_ROUTE) };
  return <Notice icon={Scale} message={t('legal.notice.message')} action={hasAdviser && action} />;
}
