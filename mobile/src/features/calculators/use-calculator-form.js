import { useRoute } from '@react-navigation/native';
import { createCalculatorSchemas } from '@xincheng/domain';
import { useMemo, useState } from 'react';
import * as v from 'valibot';

import { CALCULATOR_KINDS, createInitialInput } from './calculator-kinds';
import { usePolicy } from './use-policy';
import { getToday } from '../../data/clock';
import { useProfile } from '../../data/use-profile';

/** An empty field is not an error: the result waits for it. */
function getErrors(issues, input) {
  const errors = {};
  for (const issue of issues) {
    const path = v.getDotPath(issue);
    if (input[path] !== null) errors[path] ??= issue.message;
  }
  return errors;
}

/** Returns `{ result, errors }` for `input`. `result` is null while the input is incomplete or invalid. */
export function useCalculation(kind, input, policy) {
  const today = getToday();
  const schema = useMemo(() => createCalculatorSchemas(today)[kind], [kind, today]);
  return useMemo(() => {
    const { success, output, issues } = v.safeParse(schema, input);
    if (!success) return { result: null, errors: getErrors(issues, input) };
    return { result: CALCULATOR_KINDS[kind].calculate({ ...output, today }, policy), errors: {} };
  }, [input, kind, policy, schema, today]);
}

/**
 * The state of a calculator screen. Its input starts from the Profile, overlaid with the route's
 * `inputs`. The result is derived during the render, so a keystroke is one commit and no request.
 */
export function useCalculatorForm(kind) {
  const { params } = useRoute();
  const profile = useProfile();
  const policy = usePolicy();
  const [input, setInput] = useState(() => ({
    ...createInitialInput(kind, profile),
    ...params?.inputs,
  }));
  const { result, errors } = useCalculation(kind, input, policy);

  const updateInput = (patch) => setInput((currentInput) => ({ ...currentInput, ...patch }));

  /** Returns the props that bind a field to the input `name`. */
  function bindField(name) {
    return {
      value: input[name],
      error: errors[name],
      onChange: (value) => updateInput({ [name]: value }),
    };
  }

  return { kind, input, result, errors, policy, today: getToday(), updateInput, bindField };
}
