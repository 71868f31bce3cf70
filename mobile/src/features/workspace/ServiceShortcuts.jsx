import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../components/SurfaceCard';
import { TileRow } from '../../components/TileRow';
import { useOpenRoute, useRoutes } from '../../navigation/routes';

const ROUTE_NAMES = ['Orders', 'Contracts', 'SubsidyMatches', 'PartnerChecks', 'Screenings'];

export function ServiceShortcuts() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const routes = useRoutes();
  // A screen renders once more after a change of role has removed the admin's routes.
  const tiles = ROUTE_NAMES.flatMap((name) => routes.filter((route) => route.name === name)).map(
    ({ name, icon, hue }) => ({
      label: t(`workspace.services.${name}`),
      icon,
      hue,
      onPress: () => openRoute(name),
    }),
  );
  return (
    <>
      <SectionHeading title={t('workspace.services.title')} />
      <TileRow tiles={tiles} />
    </>
  );
}
