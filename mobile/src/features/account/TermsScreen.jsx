import { TERMS_VERSION } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';

/** Shows `route.params.document`: `service` or `privacy`. */
export function TermsScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { title, clauses } = t(`account.terms.${route.params.document}`, { returnObjects: true });
  return (
    <Page title={title}>
      {Object.entries(clauses).map(([name, clause]) => (
        <SurfaceCard key={name} title={clause.heading}>
          <AppText variant="small" tone="secondary">
            {clause.text}
          </AppText>
        </SurfaceCard>
      ))}
      <Footnote>{t('account.terms.effective', { day: formatDay(TERMS_VERSION) })}</Footnote>
    </Page>
  );
}
