import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/ListRow';

/** The partner's reference of a transaction, which a long press copies. */
export function ReferenceRow({ reference }) {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t('wallet.details.transactionId')}
      value={
        <AppText variant="label" align="right" selectable style={styles.reference}>
          {reference}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  reference: { maxWidth: '68%' },
});
