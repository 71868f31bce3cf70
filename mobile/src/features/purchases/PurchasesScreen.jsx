import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { NoStoreNotice, PurchaseNotice } from './PurchaseNotice';
import { useEntitlements, usePapers } from './use-papers';
import { usePurchase } from './use-purchase';
import { AmountText, useFormatPrice } from '../../components/AmountText';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useIsOnline } from '../../data/connection';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function PaidPaperRow({ paper, isOwned, purchase, isDisabled }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const title = localizeText(paper.title);
  const price = useFormatPrice()(paper.priceFen);
  const buyButton = (
    <Button
      label={price}
      aria-label={t('purchases.buy', { title, price })}
      variant="tonal"
      isDisabled={isDisabled}
      isLoading={purchase.isBuying && purchase.item.paperId === paper.id}
      onPress={() => purchase.buyItem({ paperId: paper.id })}
    />
  );
  return (
    <ListRow
      icon={FilePenLine}
      hue="teal"
      title={title}
      subtitle={t('purchases.paperTerms', { count: paper.topicIds.length })}
      trailing={isOwned ? <StatusBadge hue="success" label={t('purchases.owned')} /> : buyButton}
      onPress={isOwned ? () => openRoute('ExamPaper', { paperId: paper.id }) : undefined}
    />
  );
}

function PaidItems({ purchase, isDisabled }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const papers = usePapers();
  const entitlements = useEntitlements();
  const renderRows = () => (
    <RowGroup>
      {papers.records
        .filter((paper) => paper.paid)
        .map((paper) => (
          <PaidPaperRow
            key={paper.id}
            paper={paper}
            isOwned={entitlements.canOpenPaper(paper)}
            purchase={purchase}
            isDisabled={isDisabled}
          />
        ))}
      <ListRow
        icon={ConciergeBell}
        title={t('purchases.services')}
        subtitle={t('purchases.servicesHint')}
        onPress={() => openRoute('Services')}
      />
    </RowGroup>
  );
  return (
    <QueryView query={papers}>
      {() => <QueryView query={entitlements}>{renderRows}</QueryView>}
    </QueryView>
  );
}

function PurchaseRow({ record }) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const { title, store, priceFen, createdAt, revokedAt } = record;
  return (
    <ListRow
      title={localizeText(title)}
      subtitle={`${formatTimestamp(createdAt)} · ${t(`purchases.stores.${store}`)}`}
      trailing={
        <Column gap="xxs" align="flex-end">
          <AmountText
            amountFen={priceFen}
            isMaskable={false}
            tone={revokedAt ? 'tertiary' : 'text'}
          />
          {Boolean(revokedAt) && <StatusBadge hue="neutral" label={t('purchases.refunded')} />}
        </Column>
      }
    />
  );
}

export function PurchasesScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const purchase = usePurchase();
  const isOnline = useIsOnline();
  const history = useRecords({
    collection: 'Purchase',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
  });
  const isDisabled = !isOnline || !purchase.hasStore || purchase.isBuying || purchase.isRestoring;
  // A pending or unverified payment can complete while its notice shows.
  const isDelivered = useEntitlements().records.some(
    ({ paperId }) => paperId === purchase.item?.paperId,
  );
  const footer = (
    <>
      {!isDelivered && <PurchaseNotice purchase={purchase} />}
      <Button
        label={t('purchases.restore')}
        variant="tonal"
        isDisabled={isDisabled}
        isLoading={purchase.isRestoring}
        onPress={purchase.restorePurchases}
      />
    </>
  );
  return (
    <ListPage
      list={history}
      renderRow={(record) => <PurchaseRow record={record} />}
      empty={{
        icon: ReceiptText,
        title: t('purchases.emptyTitle'),
        message: t('purchases.emptyMessage'),
      }}
      footer={purchase.hasStore === false ? <NoStoreNotice /> : footer}
    >
      <SectionHeading title={t('purchases.items')} />
      <PaidItems purchase={purchase} isDisabled={isDisabled} />
      <SectionHeading title={t('purchases.history')} />
    </ListPage>
  );
}
