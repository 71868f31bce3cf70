import { PARTNER_HIGH_RISK_LOST_POINTS, scorePartnerAnswers } from '@xincheng/domain';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { CreditCodeDetails } from './CreditCodeDetails';
import { PartnerChecklist } from './PartnerChecklist';
import { RISK_STYLES } from './RiskBadge';
import { VerificationButton } from './VerificationButton';
import { AppText } from '../../components/AppText';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { Chip } from '../../components/Chip';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Column } from '../../components/Layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCopyText } from '../../components/use-copy-text';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';

function PartnerScoreCard({ check }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { score, level, lines } = scorePartnerAnswers(check.answers);
  return (
    <SurfaceCard>
      <Column gap="sm" align="center">
        <AppText variant="heading" align="center">
          {check.name}
        </AppText>
        <ScoreArc
          score={score}
          hue={RISK_STYLES[level].hue}
          caption={t(`partners.levels.${level}`)}
        />
        <AppText variant="small" tone="secondary" align="center">
          {t(`partners.verdicts.${level}`, {
            count: lines.filter(({ answer }) => answer === 'unchecked').length,
          })}
        </AppText>
        <Chip
          icon={Copy}
          label={check.creditCode}
          accessibilityHint={t('partners.code.copy')}
          onPress={() => copyText(check.creditCode)}
        />
      </Column>
    </SurfaceCard>
  );
}

export function PartnerCheckScreen({ route }) {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const { checkId } = route.params;
  const query = useRecord('PartnerCheck', checkId);
  const { record: check } = query;
  const edit = useEditMutation({ onError: snackbar.showError });
  const target = { collection: 'PartnerCheck', recordId: checkId };
  return (
    <Page
      action={
        check && (
          <DeleteRecordButton
            {...target}
            title={t('partners.delete.title')}
            message={t('partners.delete.message')}
          />
        )
      }
      footer={check && <VerificationButton check={check} />}
    >
      <QueryView query={query}>
        {() =>
          check && (
            <>
              <PartnerScoreCard check={check} />
              <PartnerChecklist
                answers={check.answers}
                onChange={(answers) =>
                  edit.mutate({ ...target, action: 'update', patch: { answers } })
                }
              />
              <SurfaceCard title={t('partners.code.title')}>
                <CreditCodeDetails creditCode={check.creditCode} />
              </SurfaceCard>
              <Footnote>{t('partners.method', { points: PARTNER_HIGH_RISK_LOST_POINTS })}</Footnote>
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
