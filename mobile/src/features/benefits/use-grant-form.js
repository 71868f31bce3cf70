import { grantAmountSchema, grantNoteSchema, grantOccasionSchema, sumBy } from '@xincheng/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/fields/form';

// In mode `same` everyone gets `amountFen`; in mode `each` an employee gets `amountsFen[employeeId]`.
const DEFAULT_VALUES = {
  occasion: 'festival',
  note: '',
  mode: 'same',
  amountFen: null,
  amountsFen: {},
};

function createFormSchema(recipients) {
  const sharedEntries = { occasion: grantOccasionSchema, note: grantNoteSchema };
  const amountEntries = recipients.map(({ employeeId }) => [
    employeeId,
    v.pipe(v.optional(v.unknown(), null), grantAmountSchema),
  ]);
  return v.variant('mode', [
    v.object({ ...sharedEntries, mode: v.literal('same'), amountFen: grantAmountSchema }),
    v.object({
      ...sharedEntries,
      mode: v.literal('each'),
      amountsFen: v.object(Object.fromEntries(amountEntries)),
    }),
  ]);
}

/** Returns the amount of `employeeId` in the form's `values`, or 0 while it is not a number. */
export function getRecipientAmountFen({ mode, amountFen, amountsFen }, employeeId) {
  const value = mode === 'same' ? amountFen : amountsFen[employeeId];
  return typeof value === 'number' ? value : 0;
}

/** The form of a grant to `recipients`. Returns `{ form, values, totalFen, changeMode }`. */
export function useGrantForm(recipients) {
  const schema = useMemo(() => createFormSchema(recipients), [recipients]);
  const form = useSchemaForm(schema, DEFAULT_VALUES);
  const values = useWatch({ control: form.control });

  /** Changing to `each` starts the empty amounts at the shared one. */
  function changeMode(mode) {
    if (mode === 'each') {
      const entries = recipients.map(({ employeeId }) => [
        employeeId,
        values.amountsFen[employeeId] ?? values.amountFen,
      ]);
      form.setValue('amountsFen', Object.fromEntries(entries));
    }
    form.setValue('mode', mode);
  }

  const totalFen = sumBy(recipients, ({ employeeId }) => getRecipientAmountFen(values, employeeId));
  return { form, values, totalFen, changeMode };
}
