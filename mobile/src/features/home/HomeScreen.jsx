import { useTranslation } from 'react-i18next';

import { AdviserRow } from '../advisers';
import { CalculatorSummary, RetirementHero } from '../calculators';
import { useWallets, WalletHero } from '../wallet';
import { CityChip } from './CityChip';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { MaskButton } from '../../components/MaskButton';
import { Page } from '../../components/Page';
import { NavigationButton } from '../../components/PageFrame';
import { RowGroup } from '../../components/SurfaceCard';
import { TileRow } from '../../components/TileRow';
import { useProfile } from '../../data/use-profile';
import { useOpenRoute, useRoutes } from '../../navigation/routes';
import { RouteRow, SectionRows } from '../../navigation/SectionRows';
import { SECTIONS } from '../../navigation/sections';
import { QueueHero } from '../staff';
import { WorkspaceHero } from '../workspace';

// The main card of a user without a wallet.
const HEROES_BY_ROLE = { individual: RetirementHero, admin: WorkspaceHero, adviser: QueueHero };

function getTimeOfDay() {
  const hour = new Date().getHours();
  if (hour >= 18 || hour < 5) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader() {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  return (
    <Row gap="sm">
      <NavigationButton />
      <Column gap="none" isFlexible>
        <AppText variant="caption" tone="tertiary" numberOfLines={1}>
          {t(`home.greetings.${getTimeOfDay()}`)}
        </AppText>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {displayName || t('home.welcome')}
        </AppText>
      </Column>
      <CityChip />
      <MaskButton />
    </Row>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  const hasWallet = useWallets().records.length > 0;
  const workspaceRoute = useRoutes().find((route) => route.name === 'Workspace');
  const RoleHero = HEROES_BY_ROLE[role];
  const tiles = SECTIONS.map(({ id, hubName, icon, hue }) => ({
    label: t(`home.tiles.${id}`),
    icon,
    hue,
    onPress: () => openRoute(hubName),
  }));
  return (
    <Page header={<HomeHeader />}>
      <WalletHero fallback={<RoleHero />} />
      <TileRow tiles={tiles} />
      {hasWallet && workspaceRoute && (
        <RowGroup>
          <RouteRow route={workspaceRoute} />
        </RowGroup>
      )}
      <SectionRows section="staff" />
      <CalculatorSummary hasRetirementRow={hasWallet || role !== 'individual'} />
      {role !== 'adviser' && <AdviserRow />}
    </Page>
  );
}
