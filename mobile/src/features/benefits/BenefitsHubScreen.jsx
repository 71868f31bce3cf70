import { useTranslation } from 'react-i18next';

import { FundsCard } from './FundsCard';
import { Page } from '../../components/Page';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useSectionRoutes } from '../../navigation/routes';
import { RouteRow } from '../../navigation/SectionRows';
import { useCompany } from '../company';
import { WalletHero } from '../wallet';

function RouteGroup({ title, routes }) {
  return (
    <>
      {title && <SectionHeading title={title} variant="strong" />}
      <RowGroup>
        {routes.map((route) => (
          <RouteRow key={route.name} route={route} />
        ))}
      </RowGroup>
    </>
  );
}

function AdminHub({ routes }) {
  const { t } = useTranslation();
  const { company } = useCompany();
  const isCompanyRoute = (route) => route.roles?.every((role) => role === 'admin');
  return (
    <>
      {company && <FundsCard company={company} caption={company.name} />}
      <RouteGroup title={t('benefits.hub.company')} routes={routes.filter(isCompanyRoute)} />
      <RouteGroup
        title={t('benefits.hub.personal')}
        routes={routes.filter((route) => !isCompanyRoute(route))}
      />
    </>
  );
}

/** The hub of the `benefits` section. An admin's keeps the company's money apart from their own. */
export function BenefitsHubScreen() {
  const { role } = useProfile();
  const routes = useSectionRoutes('benefits');
  return (
    <Page needsConnection>
      {role === 'admin' ? (
        <AdminHub routes={routes} />
      ) : (
        <>
          <WalletHero />
          <RouteGroup routes={routes} />
        </>
      )}
    </Page>
  );
}
