import {Refusal} from '../../../domain/refusal';
import {DAY_MS} from '../../../domain/time';
import {
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  Mirror,
} from '../../../src/services/offline/mirror';
import {createQueryClient} from '../../../src/services/offline/queryClient';
import {createDevice} from '../../support/device';
import {advanceClock, installFakeClock} from './fakeClock';

installFakeClock();

async function launchMirror(device) {
  const queryClient = createQueryClient();
  const mirror = new Mirror(device, queryClient, 'ali', [['account']]);
  await mirror.restore();
  mirror.start();
  /** Fetches the query `name`. The server answers with `result`, or refuses if it is a Refusal. */
  const fetchQuery = async (name, result, meta = {isMirrored: true}) => {
    await queryClient.prefetchQuery({
      queryKey: [name],
      queryFn: () =>
        result instanceof Refusal ? Promise.reject(result) : result,
      staleTime: 0,
      meta,
    });
    await advanceClock(1);
  };
  return {queryClient, fetchQuery};
}

async function readAfterRestart(device, name) {
  return (await launchMirror(device)).queryClient.getQueryData([name]);
}

describe('Mirror', () => {
  let device;
  let fetchQuery;
  beforeEach(async () => {
    device = createDevice();
    ({fetchQuery} = await launchMirror(device));
  });

  async function fetchQueries(count, result) {
    for (let index = 0; index < count; index += 1) {
      await fetchQuery(`query${index}`, result);
    }
  }

  it('restores a mirrored query as stale data', async () => {
    await fetchQuery('feed', ['goal']);

    const {queryClient} = await launchMirror(device);

    expect(queryClient.getQueryState(['feed'])).toMatchObject({
      data: ['goal'],
      dataUpdatedAt: 1,
    });
  });

  it('does not store a query that is not mirrored', async () => {
    await fetchQuery('search', ['result'], {});

    expect(device.storage.values.size).toBe(0);
  });

  it('stores the first two pages of a list', async () => {
    await fetchQuery(
      'feed',
      {pages: ['a', 'b', 'c'], pageParams: [null, '1', '2']},
      {isMirrored: true, isPaged: true},
    );

    expect(await readAfterRestart(device, 'feed')).toEqual({
      pages: ['a', 'b'],
      pageParams: [null, '1'],
    });
  });

  it.each([
    'offline',
    'timeout',
    'serverBusy',
    'unexpectedError',
    'unauthenticated',
    'rateLimited',
  ])('keeps the data when the fetch at launch fails with %s', async code => {
    await fetchQuery('feed', ['goal']);

    await (await launchMirror(device)).fetchQuery('feed', new Refusal(code));

    expect(await readAfterRestart(device, 'feed')).toEqual(['goal']);
  });

  it.each(['notAvailable', 'profileNotAvailable', 'permissionDenied'])(
    'drops the data that the server refuses with %s',
    async code => {
      await fetchQuery('profile', {name: 'Ayşe'});

      await fetchQuery('profile', new Refusal(code));

      expect(device.storage.values.size).toBe(0);
    },
  );

  it('drops the data of a document that the server has removed', async () => {
    await fetchQuery('profile', {name: 'Ayşe'});

    await fetchQuery('profile', null);

    expect(await readAfterRestart(device, 'profile')).toBeNull();
  });

  it('drops an entry that outgrows the entry limit', async () => {
    await fetchQuery('feed', 'short');

    await fetchQuery('feed', 'x'.repeat(MAX_ENTRY_LENGTH));

    expect(device.storage.values.size).toBe(0);
  });

  it("stays under Android's 2 MB per value and 6 MB in total with three-byte characters", async () => {
    const entryLength = MAX_ENTRY_LENGTH - 100;
    await fetchQueries(
      (2 * MAX_TOTAL_LENGTH) / entryLength,
      '⚽'.repeat(entryLength),
    );

    const byteCounts = [...device.storage.values].map(([key, value]) =>
      Buffer.byteLength(key + value),
    );
    expect(byteCounts).toHaveLength(3);
    expect(Math.max(...byteCounts)).toBeLessThan(2e6);
    expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(6e6);
  });

  it('evicts the least recently saved entry past the entry count', async () => {
    await fetchQueries(MAX_ENTRY_COUNT, 'data');
    await fetchQuery('query0', 'refreshed');

    await fetchQuery('latest', 'data');

    expect(device.storage.values.size).toBe(MAX_ENTRY_COUNT);
    expect(await readAfterRestart(device, 'query1')).toBeUndefined();
  });

  it('never evicts a pinned entry', async () => {
    await fetchQuery('account', {id: 'ali'});

    await fetchQueries(MAX_ENTRY_COUNT + 1, 'data');

    expect(await readAfterRestart(device, 'account')).toEqual({id: 'ali'});
  });

  it('expires every entry but the pinned ones after 30 days', async () => {
    await fetchQuery('account', {id: 'ali'});
    await fetchQuery('profile', {name: 'Ayşe'});
    jest.setSystemTime(Date.now() + 30 * DAY_MS + 1);

    await launchMirror(device);

    expect([...device.storage.values.keys()]).toEqual([
      'user/ali/mirror/v1/["account"]',
    ]);
  });

  it('restores the other entries when one is corrupt', async () => {
    device.storage.values.set(
      'user/ali/mirror/v1/["profile"]',
      '{"queryKey":["pro',
    );
    await fetchQuery('feed', ['goal']);

    expect(await readAfterRestart(device, 'feed')).toEqual(['goal']);
    expect(device.reportedErrors).toHaveLength(1);
  });
});
