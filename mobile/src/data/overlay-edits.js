const PREDICATES_BY_OPERATOR = {
  '==': (fieldValue, value) => fieldValue === value,
  '>': (fieldValue, value) => fieldValue > value,
  in: (fieldValue, values) => values.includes(fieldValue),
  'array-contains': (fieldValues, value) => fieldValues?.includes(value),
};

/** Evaluates a query's `filters` on the device. A filter with another operator matches nothing. */
export function matchesFilters(record, filters) {
  return filters.every(([field, operator, value]) =>
    PREDICATES_BY_OPERATOR[operator]?.(record[field], value),
  );
}

function matchesQuery(record, { id, filters = [] }) {
  return id ? record.id === id : matchesFilters(record, filters);
}

/** Returns the result `records` of `recordQuery` as it will be once `edit` is applied. */
export function overlayEdit(records, edit, recordQuery, extraFields) {
  if (edit.collection !== recordQuery.collection) return records;
  if (edit.action === 'delete') return records.filter((record) => record.id !== edit.recordId);

  const fields = { ...edit.patch, ...edit.localFields, ...extraFields };
  if (records.some((record) => record.id === edit.recordId)) {
    return records.map((record) =>
      record.id === edit.recordId ? { ...record, ...fields } : record,
    );
  }

  const record = {
    id: edit.recordId,
    ownerId: edit.authorId,
    createdAt: edit.createdAt,
    ...fields,
  };
  const isAdded = edit.action === 'create' && matchesQuery(record, recordQuery);
  return isAdded ? [record, ...records] : records;
}

/** Overlays the queued `edits` in order, marking their records `isPending`. */
export function overlayEdits(records, edits, recordQuery) {
  return edits.reduce(
    (result, edit) => overlayEdit(result, edit, recordQuery, { isPending: true }),
    records,
  );
}
