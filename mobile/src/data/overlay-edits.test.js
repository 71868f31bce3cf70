import { overlayEdits } from './overlay-edits';

test.each([
  ['2027-03-31', 1],
  [null, 0],
])('a create with the date %s adds %i records to a `>` query', (probationEndDate, recordCount) => {
  const edit = { collection: 'Employee', action: 'create', patch: { probationEndDate } };
  const recordQuery = { collection: 'Employee', filters: [['probationEndDate', '>', '']] };
  expect(overlayEdits([], [edit], recordQuery)).toHaveLength(recordCount);
});
