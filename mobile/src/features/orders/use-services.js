import { AppError } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../components/AmountText';
import { useRecords } from '../../data/use-records';

const CATALOGUE_QUERY = { collection: 'Service', orderBy: ['sortIndex', 'asc'], pageSize: 200 };

export function useCatalogue() {
  return useRecords(CATALOGUE_QUERY);
}

/** Returns `{ service, isLoading, error, refetch }`. A service that is not on offer is an error. */
export function useCatalogueService(serviceId) {
  const { records, isLoading, error, refetch } = useCatalogue();
  const service = records.find(({ id }) => id === serviceId);
  const missingError =
    service || isLoading
      ? null
      : new AppError('service_unavailable', `Service ${serviceId} is not published`);
  return { service, isLoading, error: error ?? missingError, refetch };
}

/** Returns `formatPrice(priceFen)`, where null is a price that is yet to be quoted. */
export function usePriceText() {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (priceFen) => {
    if (priceFen === null) return t('orders.price.quote');
    if (priceFen === 0) return t('orders.price.free');
    return formatPrice(priceFen);
  };
}
