import { resumeSchema } from '@xincheng/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '../../components/fields/form';
import { useCallableMutation } from '../../data/use-callable';
import { useAiMutation } from '../ai';

const EMPTY_RESUME = { title: '', sourceText: '', jd: '', rewritten: '' };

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
  const [view, setView] = useState(savedResume ? 'source' : 'input');

  const scoring = useCallableMutation('aiResume', {
    onSuccess({ result }) {
      setScores(pickScores(result));
      setView((currentView) => (currentView === 'edit' ? 'rewrite' : 'source'));
    },
  });
  const rewriting = useAiMutation('aiResume', {
    onSuccess({ result }) {
      if (!result) return;
      form.setValue('rewritten', result.rewritten);
      setScores(pickScores(result));
    },
  });

  return {
    form,
    values,
    scores,
    view,
    setView,
    scoring,
    rewriting,
    isDirty: Object.entries(initialValues).some(([name, value]) => values[name] !== value),
    scoreResume: form.submitWith((input) => scoring.mutate({ ...input, action: 'score' })),
    rewriteResume: form.submitWith((input) =>
      rewriting.startRequest({ ...input, action: 'rewrite' }),
    ),
  };
}
