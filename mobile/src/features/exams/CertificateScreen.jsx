import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCertificates, usePaperDraft } from './use-exams';
import { useFormatPrice } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { combineQueries, selectRecord } from '../../data/query-state';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { useEntitlements, usePapers } from '../purchases';

const TABS = ['guide', 'topics'];

function PaperRow({ paper, isUnlocked }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatPrice = useFormatPrice();
  const openRoute = useOpenRoute();
  const { answeredCount, questionCount } = usePaperDraft(paper, paper.topicIds.length);

  function getBadge() {
    if (!isUnlocked) return { label: formatPrice(paper.priceFen) };
    if (answeredCount > 0) {
      return { label: t('exams.paper.progress', { answeredCount, questionCount }), hue: 'warning' };
    }
    return { label: paper.paid ? t('purchases.owned') : t('exams.paper.free'), hue: 'success' };
  }

  return (
    <ListRow
      icon={isUnlocked ? FilePenLine : Lock}
      hue={isUnlocked ? 'teal' : 'accent'}
      title={localizeText(paper.title)}
      subtitle={localizeText(paper.summary)}
      trailing={<StatusBadge {...getBadge()} />}
      onPress={() => openRoute('ExamPaper', { paperId: paper.id })}
    />
  );
}

function GuideSection({ section }) {
  const { localizeText } = useFormat();
  return (
    <SurfaceCard title={localizeText(section.title)}>
      <Column gap="sm">
        {section.points.map((point, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <AppText aria-hidden tone="accent">
              •
            </AppText>
            <Column isFlexible>
              <AppText tone="secondary">{localizeText(point)}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </SurfaceCard>
  );
}

function Guide({ certificate }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const [tab, setTab] = useState('guide');
  return (
    <>
      <SegmentedField
        label={t('exams.certificate.guide')}
        options={TABS.map((value) => ({ value, label: t(`exams.certificate.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'guide'
        ? certificate.sections.map((section, index) => (
            <GuideSection key={index} section={section} />
          ))
        : certificate.topics.map(({ id, name, keyPoints }) => (
            <SurfaceCard key={id} title={localizeText(name)}>
              <AppText tone="secondary">{localizeText(keyPoints)}</AppText>
            </SurfaceCard>
          ))}
      <Footnote>{t('exams.certificate.notice')}</Footnote>
    </>
  );
}

export function CertificateScreen({ route }) {
  const { localizeText } = useFormat();
  const certificateQuery = selectRecord(useCertificates(), route.params.certId);
  const papers = usePapers();
  const entitlements = useEntitlements();
  const certificate = certificateQuery.record;
  const toStat = ({ label, value }) => ({ label: localizeText(label), value: localizeText(value) });
  return (
    <Page>
      <QueryView query={combineQueries(certificateQuery, papers, entitlements)}>
        {() => (
          <>
            <HeroCard
              label={localizeText(certificate.summary)}
              stats={certificate.facts.map(toStat)}
            >
              <AppText role="heading" variant="largeTitle" tone="onHero">
                {localizeText(certificate.name)}
              </AppText>
            </HeroCard>
            <RowGroup>
              {papers.records
                .filter((paper) => paper.cert === certificate.id)
                .map((paper) => (
                  <PaperRow
                    key={paper.id}
                    paper={paper}
                    isUnlocked={entitlements.canOpenPaper(paper)}
                  />
                ))}
            </RowGroup>
            <Guide certificate={certificate} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
