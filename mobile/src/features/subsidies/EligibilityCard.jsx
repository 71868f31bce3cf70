import { LARGE_EMPLOYER_STATEMENT_ID, SUBSIDY_FIGURE_SCHEMAS } from '@xincheng/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormatPrice } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { FieldRow } from '../../components/fields/FieldFrame';
import { MoneyField, NumberField } from '../../components/fields/NumberField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { SwitchField } from '../../components/fields/ToggleField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

const RESULT_STYLES = {
  true: { icon: CircleCheck, tone: 'success' },
  false: { icon: CircleX, tone: 'danger' },
  null: { icon: CircleDashed, tone: 'tertiary' },
};
const HUES_BY_VERDICT = { may_qualify: 'success', open: 'info', unlikely: 'warning' };

function FigureField({ name, figures, onChange }) {
  const { t } = useTranslation();
  const value = figures[name] ?? null;
  const Field = name.endsWith('Fen') ? MoneyField : NumberField;
  const issues = value === null ? null : v.safeParse(SUBSIDY_FIGURE_SCHEMAS[name], value).issues;
  return (
    <Field
      label={t(`subsidies.figures.${name}`)}
      value={value}
      error={issues?.[0].message}
      onChange={(nextValue) => onChange({ ...figures, [name]: nextValue })}
    />
  );
}

function ConditionItem({ condition, answers, onChange }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const { id, basis, isMet, figureNames } = condition;
  const label = localizeText(condition.label);
  const options = [true, false].map((value) => ({
    value,
    label: t(`subsidies.eligibility.results.${value}`),
  }));
  return (
    <Column gap="sm">
      <Row
        gap="sm"
        align="flex-start"
        accessible
        aria-label={`${label}, ${t(`subsidies.eligibility.results.${isMet}`)}`}
      >
        <Icon {...RESULT_STYLES[isMet]} />
        <Column gap="xxs" isFlexible>
          <AppText variant="small">{label}</AppText>
          {basis === 'facts' && (
            <AppText variant="caption" tone="tertiary">
              {t('subsidies.eligibility.fromProfile')}
            </AppText>
          )}
        </Column>
      </Row>
      {basis === 'statement' && (
        <SegmentedField
          {...{ label, options }}
          value={isMet}
          onChange={(value) =>
            onChange({ ...answers, statements: { ...answers.statements, [id]: value } })
          }
        />
      )}
      {basis === 'figures' && (
        <FieldRow>
          {figureNames.map((name) => (
            <FigureField
              key={name}
              name={name}
              figures={answers.figures}
              onChange={(figures) => onChange({ ...answers, figures })}
            />
          ))}
        </FieldRow>
      )}
    </Column>
  );
}

function PremiumFields({ answers, onChange }) {
  const { t } = useTranslation();
  const { statements, figures } = answers;
  return (
    <Column gap="xs">
      <FigureField
        name="premiumFen"
        figures={figures}
        onChange={(nextFigures) => onChange({ statements, figures: nextFigures })}
      />
      <SwitchField
        label={t('subsidies.eligibility.largeEmployer')}
        value={statements[LARGE_EMPLOYER_STATEMENT_ID]}
        onChange={(value) =>
          onChange({ figures, statements: { ...statements, [LARGE_EMPLOYER_STATEMENT_ID]: value } })
        }
      />
    </Column>
  );
}

/** The eligibility check. `evaluation` is the result of `evaluateSubsidy` for `answers`. */
export function EligibilityCard({ subsidy, evaluation, answers, onChange }) {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const { verdict, conditions, ceilingFen } = evaluation;
  const count = conditions.filter(({ isMet }) => isMet === null).length;
  const ceiling =
    verdict === 'may_qualify' &&
    ceilingFen !== null &&
    t('subsidies.upTo', {
      amount: formatPrice(ceilingFen),
    });
  return (
    <SurfaceCard title={t('subsidies.eligibility.title')}>
      <DividedList>
        {conditions.map((condition) => (
          <ConditionItem key={condition.id} {...{ condition, answers, onChange }} />
        ))}
        {subsidy.amount?.ceiling?.type === 'premium_share' && (
          <PremiumFields {...{ answers, onChange }} />
        )}
      </DividedList>
      <Notice
        hue={HUES_BY_VERDICT[verdict]}
        title={joinCaption(t(`subsidies.verdicts.${verdict}.title`, { count }), ceiling)}
        message={t(`subsidies.verdicts.${verdict}.text`)}
      />
    </SurfaceCard>
  );
}
