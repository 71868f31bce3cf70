import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { getOptionLetter } from './use-exams';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING, useTheme } from '../../theme';

const HUES_BY_VERDICT = { correct: 'success', wrong: 'danger', unanswered: 'warning' };
const CORRECT_MARK = { hue: 'success', icon: CircleCheck, labelKey: 'exams.review.correctOption' };
const WRONG_MARK = { hue: 'danger', icon: CircleX, labelKey: 'exams.review.chosenOption' };

function getVerdict({ chosenIndex, answerIndex }) {
  if (chosenIndex === null) return 'unanswered';
  return chosenIndex === answerIndex ? 'correct' : 'wrong';
}

function findMark({ chosenIndex, answerIndex }, optionIndex) {
  if (optionIndex === answerIndex) return CORRECT_MARK;
  return optionIndex === chosenIndex ? WRONG_MARK : null;
}

function ReviewedOption({ letter, text, mark }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const textProps = { variant: mark ? 'label' : 'small', tone: mark?.hue ?? 'secondary' };
  return (
    <Row
      gap="sm"
      accessible
      aria-label={[letter, text, mark && t(mark.labelKey)].filter(Boolean).join(', ')}
      style={[styles.option, mark && { backgroundColor: tints[mark.hue] }]}
    >
      <AppText {...textProps}>{`${letter}.`}</AppText>
      <Column isFlexible>
        <AppText {...textProps}>{text}</AppText>
      </Column>
      {mark && <Icon icon={mark.icon} tone={mark.hue} size={18} />}
    </Row>
  );
}

/** A question of `reviewAttempt` with its `number`: the chosen option, the correct one, and why. */
export function QuestionReview({ question }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const styles = useStyles();
  const verdict = getVerdict(question);
  return (
    <Column style={styles.review}>
      <Row justify="space-between">
        <AppText variant="label" tone="tertiary">
          {t('exams.review.number', { number: question.number })}
        </AppText>
        <StatusBadge hue={HUES_BY_VERDICT[verdict]} label={t(`exams.review.verdicts.${verdict}`)} />
      </Row>
      <AppText>{localizeText(question.text)}</AppText>
      <Column gap="xs">
        {question.options.map((option, index) => (
          <ReviewedOption
            key={index}
            letter={getOptionLetter(index)}
            text={localizeText(option)}
            mark={findMark(question, index)}
          />
        ))}
      </Column>
      <Divider />
      <Column gap="xs">
        <AppText variant="label" tone="accent">
          {t('exams.review.explanation')}
        </AppText>
        <AppText variant="small" tone="secondary">
          {localizeText(question.explanation)}
        </AppText>
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook(() => ({
  review: { paddingVertical: SPACING.md },
  option: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.chip },
}));
