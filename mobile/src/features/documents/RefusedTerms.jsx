import { formatYuan } from '@xincheng/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';
import { CitationList } from '../legal';

const SHOWN_CITATION_COUNT = 2;

/** Returns the field error for `flag`: the lawful limit of a term, or a request to remove a clause. */
export function getFlagMessage({ code, quote, details }) {
  if (quote) return 'validation.documentUnlawfulClause';
  const limit = details.minimumFen
    ? formatYuan(details.minimumFen, { decimals: 'auto' })
    : details.maxMonths;
  const isProbationBarred = code === 'probation_too_long' && limit === 0;
  return `validation.documentTerms.${isProbationBarred ? 'probation_barred' : code}?limit=${limit}`;
}

/** Shows, in place of the preview, the terms that the offer rules refuse. */
export function RefusedTerms({ flags }) {
  const { t } = useTranslation();
  const { formatValidation } = useFormat();
  return (
    <>
      <Notice
        hue="danger"
        icon={ShieldAlert}
        title={t('documents.refusal.title', { count: flags.length })}
        message={t('documents.refusal.message')}
      />
      {flags.map((flag) => (
        <SurfaceCard key={`${flag.field}-${flag.code}`}>
          <Column gap="xs" align="flex-start">
            <StatusBadge hue="danger" label={t(`documents.fields.${flag.field}`)} />
            <AppText variant="strong">{t(`offers.flags.${flag.code}.title`)}</AppText>
            <AppText variant="small" tone="secondary">
              {flag.quote ? `“${flag.quote}”` : formatValidation(getFlagMessage(flag))}
            </AppText>
          </Column>
          <CitationList citations={flag.citations.slice(0, SHOWN_CITATION_COUNT)} />
        </SurfaceCard>
      ))}
    </>
  );
}
