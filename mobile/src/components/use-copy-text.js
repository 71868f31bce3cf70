import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './Snackbar';

/** Returns `copyText(text)`, which reports its outcome in the snackbar. An open sheet hides that. */
export function useCopyText() {
  const { t } = useTranslation();
  const { showSuccess, showError } = useSnackbar();
  return (text) => setStringAsync(text).then(() => showSuccess(t('common.copied')), showError);
}
