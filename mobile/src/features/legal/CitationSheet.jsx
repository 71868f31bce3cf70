import { formatCitation } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useCallableQuery } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';

function CitationSummary({ statuteSlug, articleNumber }) {
  const { t } = useTranslation();
  const { formatDay, localizeText } = useFormat();
  const query = useCallableQuery(
    'getStatuteSummary',
    { statuteSlug, articleNumber },
    { staleTime: Infinity },
  );
  const { data: entry } = query;
  return (
    <QueryView query={query}>
      {() => (
        <>
          <Column gap="sm" align="flex-start">
            <StatusBadge label={t('legal.summary.badge')} hue="info" />
            <AppText variant="heading">{localizeText(entry.topic)}</AppText>
            <AppText selectable>{localizeText(entry.summary)}</AppText>
          </Column>
          <DetailPanel>
            {entry.caseName && (
              <DetailRow label={t('legal.summary.caseName')} value={entry.caseName} />
            )}
            {entry.versionDate && (
              <DetailRow label={t('legal.summary.version')} value={formatDay(entry.versionDate)} />
            )}
          </DetailPanel>
          <Footnote>{t('legal.summary.footnote')}</Footnote>
        </>
      )}
    </QueryView>
  );
}

/** The library's summary of `citation`, which is fetched when the sheet opens. */
export function CitationSheet({ citation, isOpen, onClose }) {
  const { i18n } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={formatCitation(citation, i18n.language)} onClose={onClose}>
      <CitationSummary {...citation} />
    </Sheet>
  );
}
