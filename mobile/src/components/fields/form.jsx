import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';

import { playHaptic } from '../../theme/haptics';

/**
 * Returns a react-hook-form form checked by a domain `schema`, with `submitWith(onValid)` as the
 * handler of its button. An error shows after the field's first blur, then updates live.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onTouched' });
  const submitWith = (onValid) =>
    form.handleSubmit(
      (values) => onValid(values),
      () => playHaptic('error'),
    );
  return { ...form, submitWith };
}

/** Binds the field component `as` to the value `name` of `form`. */
export function BoundField({ form, name, as: Field, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
