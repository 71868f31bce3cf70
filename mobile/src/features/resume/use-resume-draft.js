import { resumeSchema } from '@xincheng/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/fields/form';
import { useCallableMutation } from '../../data/use-callable';
import { useAiMutation } from '../ai';

const EMPTY_RESUME = { title: '', sourceText: '', jd: '', rewritten: '' };
const RESULT_VIEWS_BY_EDIT_VIEW = { input: 'source', edit: 'rewrite' };

const pickScores = ({ score, sourceAnalysis, rewrittenAnalysis }) => ({
  score,
  sourceAnalysis,
  rewrittenAnalysis,
});

/**
 * The state of a resume in the studio, starting from `savedResume` when given. `view` is `input`,
 * `source`, `rewrite` or `edit` (of the rewrite). `scores` is null until the first scoring.
 */
export function useResumeDraft(savedResume) {
  const { title, sourceText, jd, rewritten } = savedResume ?? EMPTY_RESUME;
  const [initialValues] = useState({ title, sourceText, jd, rewritten });
  const form = useSchemaForm(resumeSchema, initialValues);
  const values = useWatch({ control: form.control });
  const [scores, setScores] = useState(savedResume ? pickScores(savedResume) : null);
  const [scoredValues, setScoredValues] = useState(initialValues);
  // The texts from which `rewritten` was generated, or null when they are no longer known.
  const [rewriteInput, setRewriteInput] = useState(
    savedResume?.isRewriteOutdated ? null : initialValues,
  );
  const isRewriteOutdated =
    values.rewritten !== '' &&
    (values.sourceText !== rewriteInput?.sourceText || values.jd !== rewriteInput?.jd);
  const [view, setView] = useState(savedResume ? 'source' : 'input');

  const showResult = () =>
    setView((currentView) => RESULT_VIEWS_BY_EDIT_VIEW[currentView] ?? currentView);

  const scoring = useCallableMutation('aiResume', {
    onMutate: () => form.getValues(),
    onSuccess({ result }, input, sentValues) {
      setScores(pickScores(result));
      setScoredValues(sentValues);
      showResult();
    },
  });
  const rewriting = useAiMutation('aiResume', {
    onMutate: () => form.getValues(),
    onSuccess({ result }, input, sentValues) {
      if (!result) return;
      form.setValue('rewritten', result.rewritten);
      setScores(pickScores(result));
      setRewriteInput(sentValues);
      setScoredValues({ ...sentValues, rewritten: result.rewritten });
    },
  });

  return {
    form,
    values,
    scores,
    view,
    setView,
    showResult,
    scoring,
    rewriting,
    isRewriteOutdated,
    isDirty: Object.entries(initialValues).some(([name, value]) => values[name] !== value),
    isScoreOutdated: ['sourceText', 'jd', 'rewritten'].some(
      (name) => values[name] !== scoredValues[name],
    ),
    // The server refuses a `jd` without keywords, which only a scoring detects before the save.
    canSave: scores !== null && values.jd === scoredValues.jd,
    canShowResult:
      scores !== null && view in RESULT_VIEWS_BY_EDIT_VIEW && v.is(resumeSchema, values),
    scoreResume: form.submitWith((input) =>
      scoring.mutate({ ...input, isRewriteOutdated, action: 'score' }),
    ),
    rewriteResume: form.submitWith((input) =>
      rewriting.startRequest({ ...input, action: 'rewrite' }),
    ),
  };
}
