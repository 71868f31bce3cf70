import { useTranslation } from 'react-i18next';

import { useOpenRoute, useSectionRoutes } from './routes';
import { StatusBadge } from '../components/Badge';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/SurfaceCard';
import { useIsOnline } from '../data/connection';

/** The row that opens `route`, with its needs-connection or paid badge. */
export function RouteRow({ route }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isUnavailable = !useIsOnline() && route.needsConnection;
  const paidBadge = route.isPaid ? <StatusBadge label={t('navigation.paid')} /> : undefined;
  return (
    <ListRow
      icon={route.icon}
      hue={isUnavailable ? 'neutral' : route.hue}
      title={t(route.titleKey)}
      subtitle={route.descriptionKey && t(route.descriptionKey)}
      trailing={
        isUnavailable ? (
          <StatusBadge label={t('navigation.needsConnection')} hue="warning" />
        ) : (
          paidBadge
        )
      }
      onPress={() => openRoute(route.name)}
    />
  );
}

/** One card for each route of `section`. */
export function SectionRows({ section }) {
  return useSectionRoutes(section).map((route) => (
    <RowGroup key={route.name}>
      <RouteRow route={route} />
    </RowGroup>
  ));
}
