import { findFeaturedSubsidy, matchSubsidies, SERVICE_AUDIENCES } from '@xincheng/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FeedList } from './FeedList';
import { CATEGORY_STYLES, SubsidyRow } from './SubsidyRow';
import { useApplicant, useSubsidies } from './use-subsidies';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CitySheet } from '../../components/fields/CityField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { getToday } from '../../data/clock';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

const AUDIENCES_BY_CHECK = { retention: 'company', housing: 'individual' };

/** Opens the check of `category`, in `chosenCityCode` or else in the city of its applicant. */
function EligibilityShortcut({ category, subsidies, chosenCityCode }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const audience = AUDIENCES_BY_CHECK[category];
  const applicant = useApplicant(audience);
  const cityCode = chosenCityCode ?? applicant.cityCode;
  const subsidy = findFeaturedSubsidy(subsidies, { category, cityCode });
  if (!subsidy) return null;
  return (
    <SurfaceCard
      style={styles.shortcut}
      onPress={() => openRoute('Subsidy', { subsidyId: subsidy.id, audience })}
    >
      <IconTile {...CATEGORY_STYLES[category]} />
      <Column gap="xxs">
        <AppText variant="strong">{t(`subsidies.checks.${category}.title`)}</AppText>
        <AppText variant="caption" tone="tertiary">
          {t(`subsidies.checks.${category}.text`)}
        </AppText>
      </Column>
    </SurfaceCard>
  );
}

function SubsidyFilters({ audience, cityCode, onAudienceChange, onCityChange }) {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  const [isCityOpen, setIsCityOpen] = useState(false);
  return (
    <Row gap="none" justify="space-between" isWrapping>
      <Row gap="sm">
        {SERVICE_AUDIENCES.map((value) => (
          <Chip
            key={value}
            label={t(`subsidies.audiences.${value}`)}
            isSelected={value === audience}
            onPress={() => onAudienceChange(value)}
          />
        ))}
      </Row>
      <Chip
        icon={MapPin}
        label={cityCode ? formatCity(cityCode) : t('city.choose')}
        onPress={() => setIsCityOpen(true)}
      />
      <CitySheet
        isOpen={isCityOpen}
        value={cityCode}
        onChange={onCityChange}
        onClose={() => setIsCityOpen(false)}
      />
    </Row>
  );
}

/** Each list is a whole page, and `children` go at its top. */
function SubsidyList({ filters, onFiltersChange, children }) {
  const { t } = useTranslation();
  const subsidies = useSubsidies();
  const { audience, chosenCityCode } = filters;
  const applicant = useApplicant(audience);
  const cityCode = chosenCityCode ?? applicant.cityCode;
  const matches = matchSubsidies(subsidies.records, {
    ...applicant,
    cityCode,
    audience,
    today: getToday(),
  });
  return (
    <ListPage
      list={{ ...subsidies, records: matches.map((match) => ({ ...match, id: match.subsidy.id })) }}
      renderRow={(match) => <SubsidyRow match={match} audience={audience} />}
      getGroupKey={({ isRuledOut }) => (isRuledOut ? 'ruledOut' : 'open')}
      renderGroupHeader={(key) => (
        <SectionHeading variant="strong" title={t(`subsidies.groups.${key}`)} />
      )}
      empty={{
        icon: HandCoins,
        title: t('subsidies.empty.title'),
        message: t('subsidies.empty.message'),
      }}
    >
      {children}
      <Row align="stretch">
        {Object.keys(AUDIENCES_BY_CHECK).map((category) => (
          <EligibilityShortcut
            key={category}
            {...{ category, chosenCityCode }}
            subsidies={subsidies.records}
          />
        ))}
      </Row>
      <SubsidyFilters
        {...{ audience, cityCode }}
        onAudienceChange={(value) => onFiltersChange({ ...filters, audience: value })}
        onCityChange={(value) => onFiltersChange({ ...filters, chosenCityCode: value })}
      />
    </ListPage>
  );
}

export function SubsidiesScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('subsidies');
  const [filters, setFilters] = useState({ audience: 'individual', chosenCityCode: null });
  const options = ['subsidies', 'feed'].map((value) => ({
    value,
    label: t(`subsidies.views.${value}`),
  }));
  const viewField = (
    <SegmentedField
      label={t('subsidies.title')}
      options={options}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'feed') return <FeedList>{viewField}</FeedList>;
  return (
    <SubsidyList filters={filters} onFiltersChange={setFilters}>
      {viewField}
    </SubsidyList>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1 } });
