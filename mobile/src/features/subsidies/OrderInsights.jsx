import { getCityPolicy, matchOrderPolicies } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../components/AmountText';
import { TextButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';
import { getToday } from '../../data/clock';
import { useSession } from '../../data/SessionProvider';
import { useFormat } from '../../i18n/use-format';
import { usePolicy } from '../calculators';
import { CitationList } from '../legal';
import { CaseSummaryCard } from './CaseSummaryCard';
import { SubsidyRow } from './SubsidyRow';
import { useSubsidies } from './use-subsidies';

const SHOWN_SUBSIDY_COUNT = 3;

function CityFigures({ cityCode }) {
  const { t } = useTranslation();
  const { formatCity, formatMonth } = useFormat();
  const formatPrice = useFormatPrice();
  const { minimumWage, insurances, validFrom } = getCityPolicy(usePolicy(), cityCode, getToday());
  const { floorFen, capFen } = insurances.pension;
  return (
    <DetailPanel>
      <DetailRow
        label={t('subsidies.order.minimumWage', { city: formatCity(cityCode) })}
        note={t('subsidies.order.asOf', { month: formatMonth(minimumWage.period) })}
        value={formatPrice(minimumWage.monthlyFen)}
      />
      <DetailRow
        label={t('subsidies.order.pensionBase')}
        note={t('subsidies.order.asOf', { month: formatMonth(validFrom) })}
        value={`${formatPrice(floorFen)}–${formatPrice(capFen)}`}
      />
    </DetailPanel>
  );
}

function PolicyCard({ order }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { records } = useSubsidies();
  const { matches, citations, hasCityFigures } = matchOrderPolicies(order, records, getToday());
  if (matches.length === 0 && citations.length === 0) return null;

  const shownMatches = isExpanded ? matches : matches.slice(0, SHOWN_SUBSIDY_COUNT);
  const expandButton = shownMatches.length < matches.length && (
    <TextButton
      label={t('subsidies.order.showAll', { count: matches.length })}
      onPress={() => setIsExpanded(true)}
    />
  );
  return (
    <SurfaceCard title={t('subsidies.order.title')} accessory={expandButton}>
      {hasCityFigures && <CityFigures cityCode={order.cityCode} />}
      {citations.length > 0 && <CitationList citations={citations} />}
      {matches.length > 0 && (
        <Column gap="none">
          <DividedList>
            {shownMatches.map((match) => (
              <SubsidyRow
                key={match.subsidy.id}
                match={match}
                audience={order.companyId ? 'company' : 'individual'}
              />
            ))}
          </DividedList>
        </Column>
      )}
    </SurfaceCard>
  );
}

/** The policies that match a ServiceOrder's service and city, and its adviser's case summary. */
export function OrderInsights({ order }) {
  const { userId } = useSession();
  return (
    <>
      {order.advisorId === userId && <CaseSummaryCard orderId={order.id} />}
      <PolicyCard order={order} />
    </>
  );
}
