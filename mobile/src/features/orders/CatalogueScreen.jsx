import { SERVICE_AUDIENCES } from '@xincheng/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue, usePriceText } from './use-services';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { ServiceTile } from '../advisers';

function ServiceRow({ service, audience }) {
  const { localizeText } = useFormat();
  const formatPrice = usePriceText();
  const openRoute = useOpenRoute();
  const isQuoted = service.pricing === 'quote';
  return (
    <ListRow
      leading={<ServiceTile iconName={service.icon} />}
      title={localizeText(service.name)}
      subtitle={localizeText(service.summary)}
      trailing={
        <AppText variant={isQuoted ? 'label' : 'strong'} tone={isQuoted ? 'secondary' : 'accent'}>
          {formatPrice(service.priceFen)}
        </AppText>
      }
      onPress={() => openRoute('Service', { serviceId: service.id, audience })}
    />
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  const [audience, setAudience] = useState(role === 'admin' ? 'company' : 'individual');
  const catalogue = useCatalogue();
  const services = catalogue.records.filter((service) => service.audiences.includes(audience));
  return (
    <ListPage
      action={
        <IconButton
          icon={ClipboardList}
          label={t('orders.list.title')}
          onPress={() => openRoute('Orders')}
        />
      }
      list={{ ...catalogue, records: services }}
      getGroupKey={(service) => service.category}
      renderGroupHeader={(category) => (
        <SectionHeading title={t(`orders.catalogue.categories.${category}`)} variant="strong" />
      )}
      renderRow={(service) => <ServiceRow service={service} audience={audience} />}
      empty={{
        icon: ConciergeBell,
        title: t('orders.catalogue.emptyTitle'),
        message: t('orders.catalogue.emptyMessage'),
        action: role !== 'adviser' && {
          label: t('orders.askAdviser'),
          onPress: () => openRoute('AdviserChat'),
        },
      }}
    >
      <SegmentedField
        label={t('orders.audienceLabel')}
        options={SERVICE_AUDIENCES.map((value) => ({
          value,
          label: t(`orders.audiences.${value}`),
        }))}
        value={audience}
        onChange={setAudience}
      />
    </ListPage>
  );
}
