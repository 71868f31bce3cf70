import Gift from 'lucide-react-native/icons/gift';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionSheet } from './TransactionSheet';
import { useSelectedWalletId, useTransactions, useWallets } from './use-wallets';
import { MonthHeading, TransactionRow } from './WalletActivity';
import { WalletIntroduction } from './WalletIntroduction';
import { WalletSummary } from './WalletSummary';
import { ChipFilter } from '../../components/Chip';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { ListPage } from '../../components/ListPage';
import { MaskButton } from '../../components/MaskButton';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';

const GROUPS = ['all', 'benefit', 'spending'];

function JoinedWallet({ wallets }) {
  const { t } = useTranslation();
  const [selectedId, selectWallet] = useSelectedWalletId();
  const wallet =
    wallets.find(({ id }) => id === selectedId) ??
    wallets.find(({ balanceFen }) => balanceFen > 0) ??
    wallets[0];
  const [group, setGroup] = useState('all');
  const [openId, setOpenId] = useState(null);
  const transactions = useTransactions(wallet.id, group);

  return (
    <ListPage
      action={<MaskButton />}
      needsConnection
      list={transactions}
      getGroupKey={(transaction) => transaction.month}
      renderGroupHeader={(month) => (
        <MonthHeading month={month} totals={wallet.monthlyTotals[month]} />
      )}
      renderRow={(transaction) => (
        <TransactionRow transaction={transaction} onPress={() => setOpenId(transaction.id)} />
      )}
      empty={{
        icon: group === 'spending' ? ReceiptText : Gift,
        title: t(`wallet.empty.${group}.title`),
        message: t(`wallet.empty.${group}.message`),
      }}
    >
      {wallets.length > 1 && (
        <ChipFilter
          options={wallets.map(({ id, companyName }) => ({ value: id, label: companyName }))}
          value={wallet.id}
          onChange={selectWallet}
        />
      )}
      <WalletSummary wallet={wallet} />
      <SegmentedField
        label={t('wallet.activity.filter')}
        options={GROUPS.map((value) => ({ value, label: t(`wallet.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      <TransactionSheet
        transaction={transactions.records.find(({ id }) => id === openId)}
        companyName={wallet.companyName}
        onClose={() => setOpenId(null)}
      />
    </ListPage>
  );
}

export function WalletScreen() {
  const wallets = useWallets();
  if (wallets.records.length > 0) return <JoinedWallet wallets={wallets.records} />;
  return (
    <Page>
      <QueryView query={wallets}>{() => <WalletIntroduction />}</QueryView>
    </Page>
  );
}
