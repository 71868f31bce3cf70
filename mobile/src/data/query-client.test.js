import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createMirror, createQueryClient } from './query-client';

/** Caches `dataByName` and returns the names of the queries that reach the storage. */
async function listMirroredNames(dataByName, meta = { isMirrored: true }) {
  const storage = { setItem: jest.fn() };
  const { persister, dehydrateOptions } = createMirror({ storage, userId: 'user' }).persistOptions;
  const queryClient = createQueryClient();
  for (const [name, data] of Object.entries(dataByName)) {
    queryClient.setQueryDefaults([name], { meta, gcTime: Infinity });
    queryClient.setQueryData([name], data);
  }
  await persistQueryClientSave({ queryClient, persister, dehydrateOptions });
  const { clientState } = JSON.parse(storage.setItem.mock.calls[0][1]);
  return clientState.queries.map((query) => query.queryKey[0]);
}

test('a query that is not marked stays out of the mirror', async () => {
  expect(await listMirroredNames({ chat: 'text' }, {})).toEqual([]);
});

test('past its size limit the mirror leaves out the largest query', async () => {
  const dataByName = { large: '薪'.repeat(300_000), medium: '薪'.repeat(200_000), profile: '陈明' };
  expect(await listMirroredNames(dataByName)).toEqual(['profile', 'medium']);
});
