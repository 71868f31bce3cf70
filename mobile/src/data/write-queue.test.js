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

describe('a correction', () => {
  const TAKEN_NUMBER = 'A1';
  const RECORD = { collection: 'Employee', recordId: 'a' };
  const CREATE = {
    ...RECORD,
    action: 'create',
    isMergeable: true,
    patch: { name: '陈明', number: TAKEN_NUMBER },
  };
  const CORRECTION = { ...RECORD, action: 'update', isMergeable: true, patch: { number: 'A2' } };
  const EXIT = { ...RECORD, action: 'update', patch: { lifeEvent: 'leave' } };
  const CORRECTED_CREATE = { action: 'create', patch: { name: '陈明', number: 'A2' } };

  let sendEdit;
  const listRequests = () => sendEdit.mock.calls.map(([request]) => request);
  const waitForEmptyQueue = () => waitFor(() => expect(queue.getEdits()).toEqual([]));

  async function enqueueRefusedCreate() {
    await queue.enqueueEdit(CREATE);
    await waitFor(() => expect(queue.getEdits()[0].error).toBeDefined());
  }

  beforeEach(() => {
    sendEdit = jest.fn(async ({ patch }) => {
      if (patch.number === TAKEN_NUMBER) throw new AppError('employee_number_taken', 'Refused');
    });
    return startQueue(sendEdit);
  });

  test('is merged into the refused create under a new operation id', async () => {
    await enqueueRefusedCreate();
    await queue.enqueueEdit(CORRECTION);
    await waitForEmptyQueue();
    const [refusedRequest, ...laterRequests] = listRequests();
    expect(laterRequests).toMatchObject([CORRECTED_CREATE]);
    expect(laterRequests[0].operationId).not.toBe(refusedRequest.operationId);
  });

  test('that was queued before the refusal is merged too', async () => {
    await Promise.all([CREATE, CORRECTION].map(queue.enqueueEdit));
    await waitForEmptyQueue();
    expect(listRequests().at(-1)).toMatchObject(CORRECTED_CREATE);
  });

  test('overtakes an edit that is not mergeable', async () => {
    await enqueueRefusedCreate();
    await queue.enqueueEdit(EXIT);
    await queue.enqueueEdit(CORRECTION);
    await waitForEmptyQueue();
    expect(listRequests().slice(1)).toMatchObject([CORRECTED_CREATE, EXIT]);
  });

  test('does not overtake an edit of the same field', async () => {
    await enqueueRefusedCreate();
    await queue.enqueueEdit({ ...EXIT, localFields: { number: '' } });
    await queue.enqueueEdit(CORRECTION);
    expect(queue.getEdits()).toHaveLength(3);
  });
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
