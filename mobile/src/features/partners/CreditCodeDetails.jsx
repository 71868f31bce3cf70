import { decodeCreditCode } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/use-format';

/** What a credit code of valid length and characters encodes. */
export function CreditCodeDetails({ creditCode }) {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  const { entityKind, regionCode, provinceCode, cityCode, organizationCode, hasValidChecksum } =
    decodeCreditCode(creditCode);
  const provinceName = t([
    `partners.provinces.${provinceCode.slice(0, 2)}`,
    'partners.code.unknownRegion',
  ]);
  const checksumBadge = (
    <StatusBadge
      hue={hasValidChecksum ? 'success' : 'warning'}
      label={t(hasValidChecksum ? 'partners.code.valid' : 'partners.code.invalid')}
    />
  );
  return (
    <DetailPanel>
      <DetailRow label={t('partners.code.checksum')} value={checksumBadge} />
      <DetailRow label={t('partners.code.kind')} value={t(`partners.kinds.${entityKind}`)} />
      <DetailRow
        label={t('partners.code.region')}
        value={`${cityCode ? formatCity(cityCode) : provinceName} · ${regionCode}`}
      />
      <DetailRow label={t('partners.code.organization')} value={organizationCode} />
    </DetailPanel>
  );
}
