import { evaluateSubsidy, getSubsidyState } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplyButton } from './ApplyButton';
import { EligibilityCard } from './EligibilityCard';
import { useApplicant, useSubsidies } from './use-subsidies';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Footnote, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ErrorView, QueryView } from '../../components/QueryView';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';
import { getToday } from '../../data/clock';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/context';

function SourceCard({ subsidy: { source, validTo } }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { browser } = useServices();
  const formatStatedDay = (day) => (day ? formatDay(day) : t('subsidies.source.notStated'));
  const link = source.url && (
    <TextButton
      role="link"
      label={t('subsidies.source.open')}
      onPress={() => browser.openPage(source.url)}
    />
  );
  return (
    <SurfaceCard title={t('subsidies.source.title')} accessory={link}>
      <DetailPanel>
        <DetailRow
          label={t('subsidies.source.kind')}
          value={t(`subsidies.source.kinds.${source.kind}`)}
        />
        <DetailRow label={t('subsidies.source.date')} value={formatStatedDay(source.date)} />
        <DetailRow label={t('subsidies.source.validTo')} value={formatStatedDay(validTo)} />
      </DetailPanel>
    </SurfaceCard>
  );
}

function EligibilityCheck({ subsidy, audience }) {
  const applicant = useApplicant(audience);
  // The stored value follows a keystroke too late for a text field.
  const [editedAnswers, setEditedAnswers] = useState(null);

  function changeAnswers(answers) {
    setEditedAnswers(answers);
    applicant.saveAnswers(answers);
  }

  return (
    <EligibilityCard
      subsidy={subsidy}
      evaluation={evaluateSubsidy(subsidy, applicant.facts, applicant.answers)}
      answers={editedAnswers ?? applicant.enteredAnswers}
      onChange={changeAnswers}
    />
  );
}

/** An adviser reads a programme for a client, so their own profile decides no condition. */
function ConditionList({ subsidy }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  return (
    <SurfaceCard title={t('subsidies.detail.conditions')}>
      <DividedList>
        {subsidy.conditions.map(({ id, label }) => (
          <AppText key={id} variant="small">
            {localizeText(label)}
          </AppText>
        ))}
      </DividedList>
    </SurfaceCard>
  );
}

function SubsidyDetails({ subsidy, state, audience }) {
  const { t } = useTranslation();
  const { formatDay, localizeText } = useFormat();
  const { role } = useProfile();
  return (
    <>
      <HeroCard
        label={`${localizeText(subsidy.regionName)} · ${t(`subsidies.audiences.${audience}`)}`}
      >
        <AppText role="heading" variant="title" tone="onHero">
          {localizeText(subsidy.name)}
        </AppText>
        <AppText tone="onHero">
          {subsidy.amount ? localizeText(subsidy.amount.label) : t('subsidies.noAmount')}
        </AppText>
      </HeroCard>
      {state !== 'current' && (
        <Notice
          hue="warning"
          title={t(`subsidies.states.${state}.label`)}
          message={t(`subsidies.states.${state}.text`, {
            day: subsidy.validTo && formatDay(subsidy.validTo),
          })}
        />
      )}
      <SurfaceCard>
        <AppText variant="small" tone="secondary">
          {localizeText(subsidy.summary)}
        </AppText>
      </SurfaceCard>
      {role === 'adviser' ? (
        <ConditionList subsidy={subsidy} />
      ) : (
        <EligibilityCheck {...{ subsidy, audience }} />
      )}
      <SourceCard subsidy={subsidy} />
      <Footnote>{t('subsidies.footnote')}</Footnote>
    </>
  );
}

export function SubsidyScreen({ route }) {
  const { subsidyId, audience } = route.params;
  const { role } = useProfile();
  const query = useSubsidies();
  const subsidy = query.records.find(({ id }) => id === subsidyId);
  const state = subsidy && getSubsidyState(subsidy, getToday());
  const canApply = subsidy && role !== 'adviser';
  return (
    <Page
      footer={canApply && <ApplyButton {...{ subsidyId, state, audience }} name={subsidy.name} />}
    >
      <QueryView query={query}>
        {() =>
          subsidy ? (
            <SubsidyDetails {...{ subsidy, state, audience }} />
          ) : (
            <ErrorView error={{ code: 'not_found' }} />
          )
        }
      </QueryView>
    </Page>
  );
}
