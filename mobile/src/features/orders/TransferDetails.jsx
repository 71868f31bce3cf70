import { formatYuan } from '@xincheng/domain';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { DetailPanel } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SPACING } from '../../theme';

function CopyRow({ label, value, isCopied, onCopy }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.row}>
      <Column gap="none" isFlexible accessible>
        <AppText variant="caption" tone="tertiary">
          {label}
        </AppText>
        <AppText variant="strong">{value}</AppText>
      </Column>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={isCopied ? t('common.copied') : t('orders.transfer.copy', { label })}
        tone={isCopied ? 'success' : 'accent'}
        isPlain
        haptic="selection"
        onPress={onCopy}
      />
    </Row>
  );
}

/** What the client enters in their bank's app to pay `order`. `account` is the payee's query. */
export function TransferDetails({ order, account }) {
  const { t } = useTranslation();
  const [copiedName, setCopiedName] = useState(null);
  const valuesByName = {
    amount: formatYuan(order.priceFen, { isGrouped: false }),
    ...account.data,
    reference: order.reference,
  };

  async function copyValue(name) {
    await setStringAsync(valuesByName[name]);
    setCopiedName(name);
  }

  return (
    <QueryView query={account}>
      {() => (
        <DetailPanel>
          {['amount', 'accountName', 'bankName', 'accountNumber', 'reference'].map((name) => (
            <CopyRow
              key={name}
              label={t(`orders.transfer.fields.${name}`)}
              value={valuesByName[name]}
              isCopied={name === copiedName}
              onCopy={() => copyValue(name)}
            />
          ))}
        </DetailPanel>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, marginRight: -SPACING.md },
});
