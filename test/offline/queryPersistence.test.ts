import Constants from 'expo-constants';
import { createQueryClient } from '@/services/api/queryClient';
import {
  getCacheScope,
  MAX_SAVED_PAGE_COUNT,
  persistQueries,
  restoreQueries,
} from '@/services/offline/queryPersistence';
import {
  CACHE_FILE_NAME,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_TOTAL_BYTES,
  QueryStorage,
} from '@/services/offline/QueryStorage';
import { buildProfile } from '../support/builders';
import { createDatabaseOpener } from '../support/sqlite';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const SCOPE = getCacheScope(buildProfile('partner'));
let openDatabase;
let storage;
let queryClient;

beforeEach(async () => {
  openDatabase = createDatabaseOpener();
  storage = new QueryStorage(openDatabase);
  queryClient = await restoreClient();
  persistQueries(queryClient, storage, SCOPE);
});

afterEach(() => jest.restoreAllMocks());

async function restoreClient(scope = SCOPE) {
  const restoredClient = createQueryClient();
  await restoreQueries(restoredClient, storage, scope);
  return restoredClient;
}

function listKeys(client) {
  return client.getQueriesData({}).map(([queryKey]) => queryKey);
}

function cacheResults(resultCount, data = 'data') {
  for (let index = 0; index < resultCount; index += 1) queryClient.setQueryData([index], data);
}

/** Stores the rows that `cacheResults(rowCount)` would, without an eviction pass for each. */
async function insertRows(rowCount) {
  const database = await openDatabase(CACHE_FILE_NAME);
  for (let index = 0; index < rowCount; index += 1) {
    const sql = `INSERT INTO cached_queries VALUES (?, ?, 1, 6, '"data"')`;
    await database.runAsync(sql, [`[${index}]`, SCOPE]);
  }
}

it('restores a result as stale', async () => {
  cacheResults(1);

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryState([0])).toMatchObject({ data: 'data', isInvalidated: true });
});

describe('scope', () => {
  it.each([{ id: 'other-id' }, { role: 'engineer' }, { partnerId: 'other-id' }])(
    'restores nothing for a user with %j',
    async (changes) => {
      cacheResults(1);

      const restoredClient = await restoreClient(getCacheScope(buildProfile('partner', changes)));

      expect(listKeys(restoredClient)).toEqual([]);
    },
  );

  it('restores nothing in another version of the app', async () => {
    cacheResults(1);
    jest.replaceProperty(Constants.expoConfig, 'version', '1.1.0');

    const restoredClient = await restoreClient(getCacheScope(buildProfile('partner')));

    expect(listKeys(restoredClient)).toEqual([]);
  });

  it('deletes the results when another scope is restored', async () => {
    cacheResults(1);

    await restoreClient('other-scope');

    expect(await storage.loadEntries(SCOPE)).toEqual([]);
  });
});

describe('limits', () => {
  it('evicts the least recently saved result above MAX_ENTRY_COUNT', async () => {
    await insertRows(MAX_ENTRY_COUNT);
    queryClient.setQueryData([0], 'refetched');

    queryClient.setQueryData(['newest'], 'data');

    const keys = listKeys(await restoreClient());
    expect(keys).toHaveLength(MAX_ENTRY_COUNT);
    expect(keys).not.toContainEqual([1]);
  });

  it('counts UTF-8 bytes against MAX_TOTAL_BYTES', async () => {
    const data = '账'.repeat(300_000);

    cacheResults(7, data);

    const expectedCount = Math.floor(MAX_TOTAL_BYTES / (3 * data.length));
    expect(await storage.loadEntries(SCOPE)).toHaveLength(expectedCount);
  });

  it('evicts only the result that exceeds MAX_ENTRY_BYTES, from storage and memory', async () => {
    cacheResults(1);

    queryClient.setQueryData(['large'], 'x'.repeat(MAX_ENTRY_BYTES));

    expect(listKeys(await restoreClient())).toEqual([[0]]);
    expect(listKeys(queryClient)).toEqual([[0]]);
  });

  it('saves only the first pages of a long list', async () => {
    const pages = Array(20).fill({ items: [] });

    queryClient.setQueryData(['list'], { pages, pageParams: Array(20).fill('cursor') });

    expect((await restoreClient()).getQueryData(['list']).pages).toHaveLength(MAX_SAVED_PAGE_COUNT);
  });
});

it('skips an entry that is not valid JSON', async () => {
  cacheResults(1);
  await storage.saveEntry(SCOPE, { keyJson: '["corrupt"]', dataJson: '{"ite', fetchedAt: 1 });

  expect(listKeys(await restoreClient())).toEqual([[0]]);
});
