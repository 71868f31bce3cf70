import { splitDay } from '@xincheng/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FundsCard } from './FundsCard';
import { useUnconfirmedGrant } from './use-grant-submission';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { MeterBar } from '../../components/charts/Bars';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TileRow } from '../../components/TileRow';
import { useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { getGrantTitle } from '../wallet';

const CHART_MONTH_COUNT = 6;
const FAILED_BATCH_COUNT = 3;

const SHORTCUTS = [
  { routeName: 'Grant', key: 'grant', icon: Send, hue: 'accent' },
  { routeName: 'TopUp', key: 'topUp', icon: CirclePlus, hue: 'success' },
  { routeName: 'GrantHistory', key: 'history', icon: RotateCcwClock, hue: 'info' },
  { routeName: 'Invites', key: 'invites', icon: Ticket, hue: 'pink' },
  { routeName: 'Statement', key: 'statement', icon: FileSpreadsheet, hue: 'warning' },
];

function AttentionNotices({ companyId }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { unconfirmedGrant } = useUnconfirmedGrant(companyId);
  const { records: failedBatches } = useRecords({
    collection: 'GrantBatch',
    filters: [
      ['companyId', '==', companyId],
      ['hasOpenFailures', '==', true],
    ],
    orderBy: ['createdAt', 'desc'],
    pageSize: FAILED_BATCH_COUNT,
  });
  const label = t('benefits.funds.review');
  return (
    <>
      {unconfirmedGrant && (
        <Notice
          hue="warning"
          message={t('benefits.grant.unconfirmed')}
          action={{ label, onPress: () => openRoute('Grant') }}
        />
      )}
      {failedBatches.map((batch) => (
        <Notice
          key={batch.id}
          hue="danger"
          message={t('benefits.funds.failedGrants', {
            name: getGrantTitle(t, batch),
            count: batch.failedCount - batch.resentCount,
          })}
          action={{ label, onPress: () => openRoute('GrantBatch', { batchId: batch.id }) }}
        />
      ))}
    </>
  );
}

function MonthlyGrantsCard({ companyId }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { records } = useRecords({
    collection: 'BenefitMonth',
    filters: [['companyId', '==', companyId]],
    orderBy: ['month', 'desc'],
    pageSize: CHART_MONTH_COUNT,
    isMirrored: true,
  });
  const months = records.filter(({ sentFen }) => sentFen > 0);
  if (months.length === 0) return null;
  const maxFen = Math.max(...months.map(({ sentFen }) => sentFen));
  return (
    <SurfaceCard
      title={t('benefits.funds.byMonth')}
      accessory={
        <TextButton label={t('benefits.funds.seeAll')} onPress={() => openRoute('GrantHistory')} />
      }
    >
      {months.map(({ month, sentFen }, index) => (
        <Row key={month} gap="sm" accessible>
          <AppText variant="small" tone="tertiary" style={styles.month}>
            {t(`format.monthNames.${splitDay(month).month}`)}
          </AppText>
          <MeterBar
            fraction={sentFen / maxFen}
            hue={index === 0 ? 'accent' : 'muted'}
            style={styles.bar}
          />
          <AmountText amountFen={sentFen} variant="label" decimals="auto" style={styles.amount} />
        </Row>
      ))}
    </SurfaceCard>
  );
}

/** A company's funds, the benefit actions, what needs attention, and grants by month. */
export function CompanyFundsPanel({ company }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const openRoute = useOpenRoute();
  const tiles = SHORTCUTS.map(({ routeName, key, icon, hue }) => ({
    label: t(`benefits.funds.shortcuts.${key}`),
    icon,
    hue,
    onPress: () => openRoute(routeName),
  }));
  return (
    <>
      <FundsCard
        company={company}
        caption={company.fundedFen === 0 ? t('benefits.funds.unfunded') : undefined}
        stats={[
          { label: t('benefits.funds.reserved'), value: formatAmount(company.reservedFen) },
          { label: t('benefits.funds.granted'), value: formatAmount(company.grantedFen) },
        ]}
      />
      <TileRow tiles={tiles} />
      <AttentionNotices companyId={company.id} />
      <MonthlyGrantsCard companyId={company.id} />
    </>
  );
}

const styles = StyleSheet.create({
  month: { minWidth: 36 },
  bar: { flex: 1 },
  amount: { minWidth: 84, textAlign: 'right' },
});
