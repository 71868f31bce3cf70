/** Returns the patch of a form. It omits unchanged fields, so that concurrent edits to them survive. */
export function getChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialValues[name]),
  );
}
