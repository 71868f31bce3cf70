import { formatCitation, GUIDING_CASE_SLUG } from '@xincheng/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useCallableQuery } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';

function CitationSummary({ citation }) {
  const { t } = useTranslation();
  const { formatDay, localizeText } = useFormat();
  const query = useCallableQuery('getStatuteSummary', citation, { staleTime: Infinity });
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

/** A citation of the statute library, which opens its summary in a sheet. */
export function CitationChip({ statuteSlug, articleNumber }) {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const citation = { statuteSlug, articleNumber };
  const label = formatCitation(citation, i18n.language);
  const icon = statuteSlug === GUIDING_CASE_SLUG ? Gavel : BookOpenText;
  return (
    <>
      <Chip label={label} icon={icon} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <CitationSummary citation={citation} />
      </Sheet>
    </>
  );
}
