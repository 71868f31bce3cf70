import { waitFor } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';

import { createWriteQueue } from './write-queue';

const createEdit = (recordId, step) => ({
  collection: 'Employee',
  action: 'update',
  recordId,
  patch: { step },
});

let queue;

async function startQueue(
  sendEdit,
  storage = { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
) {
  queue = createWriteQueue({ storage, userId: 'user', sendEdit, onApplied() {} });
  await queue.start();
}

const listSteps = (edits) => edits.map((edit) => edit.patch.step);

afterEach(() => queue.stop());

test('edits are sent in order', async () => {
  const sentEdits = [];
  await startQueue(async (edit) => sentEdits.push(edit));
  await Promise.all([1, 2, 3].map((step) => queue.enqueueEdit(createEdit('a', step))));
  await waitFor(() => expect(listSteps(sentEdits)).toEqual([1, 2, 3]));
});

test('a refused edit holds back only its own record', async () => {
  await startQueue(async (edit) => {
    if (edit.patch.step === 1) throw new AppError('invalid_input', 'Refused');
  });
  for (const [recordId, step] of [
    ['a', 1],
    ['a', 2],
    ['b', 3],
  ])
    await queue.enqueueEdit(createEdit(recordId, step));
  await waitFor(() => expect(listSteps(queue.getEdits())).toEqual([1, 2]));
});

test('an edit whose answer was lost is sent again with the same operation id', async () => {
  const sendEdit = jest.fn().mockRejectedValueOnce(new AppError('unreachable', 'No answer'));
  await startQueue(sendEdit);
  await queue.enqueueEdit(createEdit('a', 1));
  await waitFor(async () => {
    await queue.sendEdits();
    expect(sendEdit).toHaveBeenCalledTimes(2);
  });
  expect(sendEdit.mock.calls[1]).toEqual(sendEdit.mock.calls[0]);
});

test('an edit that cannot be stored is reported and not queued', async () => {
  await startQueue(jest.fn(), {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('Disk full')),
  });
  await expect(queue.enqueueEdit(createEdit('a', 1))).rejects.toThrow('Disk full');
  expect(queue.getEdits()).toEqual([]);
});
