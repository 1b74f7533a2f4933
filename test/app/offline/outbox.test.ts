import {onlineManager} from '@tanstack/react-query';
import {Refusal} from '../../../domain/refusal';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {Outbox} from '../../../src/services/offline/outbox';
import {createDeferred, createDevice} from '../../support/device';
import {advanceClock, installFakeClock} from './fakeClock';

installFakeClock();

describe('Outbox', () => {
  let device;
  let operation;
  let outbox;
  let stopOutbox;

  async function launchOutbox() {
    outbox = new Outbox({platform: device, userId: 'ali'}, [operation]);
    await outbox.restore();
    stopOutbox = outbox.start();
    await advanceClock();
  }

  async function enqueuePayloads(...payloads) {
    await Promise.all(
      payloads.map(payload => outbox.enqueue(operation, payload)),
    );
    await advanceClock();
  }

  const getSentPayloads = () =>
    operation.send.mock.calls.map(([, payload]) => payload);
  const getRefusalCodes = () =>
    outbox.getState().entries.map(({refusal}) => refusal?.code ?? null);

  beforeEach(async () => {
    device = createDevice();
    operation = {kind: 'write', send: jest.fn(), releaseFiles: jest.fn()};
    await launchOutbox();
  });
  afterEach(() => stopOutbox());

  it('removes a sent entry and releases its files', async () => {
    await enqueuePayloads('first');

    expect(device.storage.values.size).toBe(0);
    expect(operation.releaseFiles).toHaveBeenCalledTimes(1);
  });

  it('sends nothing that it could not store', async () => {
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await expect(outbox.enqueue(operation, 'first')).rejects.toThrow(
      'disk full',
    );
    expect(operation.send).not.toHaveBeenCalled();
  });

  it('keeps the order when the first entry is stored more slowly', async () => {
    const slowWrite = createDeferred();
    jest
      .spyOn(device.storage, 'setItem')
      .mockReturnValueOnce(slowWrite.promise);
    const enqueued = enqueuePayloads('first', 'second');
    await advanceClock();

    slowWrite.resolve();
    await enqueued;

    expect(getSentPayloads()).toEqual(['first', 'second']);
  });

  it('replays more than nine entries in numeric order after a restart', async () => {
    const payloads = Array.from({length: 12}, (_item, index) => index);
    operation.send.mockRejectedValue(new Refusal('offline'));
    await enqueuePayloads(...payloads);
    await stopOutbox();
    operation.send.mockReset();
    jest
      .spyOn(device.storage, 'getAllKeys')
      .mockResolvedValue([...device.storage.values.keys()].sort());

    await launchOutbox();

    expect(getSentPayloads()).toEqual(payloads);
  });

  it('retries a network failure after 2, 4, 8 and then every 30 seconds', async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    operation.send.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw new Refusal('timeout');
    });

    await enqueuePayloads('first');
    await advanceClock(80_000);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 44, 74]);
  });

  it('retries at once when the connection returns', async () => {
    onlineManager.setOnline(false);
    operation.send.mockRejectedValueOnce(new Refusal('offline'));
    await enqueuePayloads('first');

    onlineManager.setOnline(true);
    await advanceClock();

    expect(outbox.getState().entries).toEqual([]);
  });

  it('keeps a refused entry with its reason and sends the next', async () => {
    operation.send.mockRejectedValueOnce(new Refusal('textTooLong'));

    await enqueuePayloads('first', 'second');

    expect(getRefusalCodes()).toEqual(['textTooLong']);
    expect(getSentPayloads()).toEqual(['first', 'second']);
  });

  it('sends a refused entry again with an edited payload', async () => {
    operation.send.mockRejectedValueOnce(new Refusal('textTooLong'));
    await enqueuePayloads('first');

    await outbox.retry(1, 'edited');

    expect(getSentPayloads()).toEqual(['first', 'edited']);
  });

  it('marks an entry as refused after three server failures', async () => {
    operation.send.mockRejectedValue(new Refusal('serverBusy'));

    await enqueuePayloads('first');
    await advanceClock(HOUR_MS);

    expect(operation.send).toHaveBeenCalledTimes(3);
    expect(getRefusalCodes()).toEqual(['serverBusy']);
  });

  it('shows a rate limit that a new entry reaches', async () => {
    operation.send.mockRejectedValue(
      new Refusal('rateLimited', {retryAt: Date.now() + MINUTE_MS}),
    );

    await enqueuePayloads('first');

    expect(getRefusalCodes()).toEqual(['rateLimited']);
  });

  it.each([
    ['waits for a per-minute limit', MINUTE_MS, null],
    ['shows a daily limit', 20 * HOUR_MS, 'rateLimited'],
  ])('%s that a backlog reaches', async (_title, waitMs, expectedCode) => {
    operation.send.mockRejectedValue(new Refusal('offline'));
    await enqueuePayloads('first');
    await advanceClock(MINUTE_MS);

    operation.send.mockRejectedValue(
      new Refusal('rateLimited', {retryAt: Date.now() + waitMs}),
    );
    await advanceClock(MINUTE_MS);

    expect(getRefusalCodes()).toEqual([expectedCode]);
  });

  it('resumes from a saved payload after a restart', async () => {
    operation.send.mockImplementationOnce(async ({savePayload}) => {
      await savePayload('uploaded');
      throw new Refusal('offline');
    });
    await enqueuePayloads('local');
    await stopOutbox();

    await launchOutbox();

    expect(getSentPayloads()).toEqual(['local', 'uploaded']);
  });

  it('aborts the entry that is discarded while it is being sent', async () => {
    operation.send.mockReturnValue(createDeferred().promise);
    await enqueuePayloads('first');

    await outbox.discard(1);

    expect(operation.send.mock.calls[0][0].signal.aborted).toBe(true);
    expect(device.storage.values.size).toBe(0);
  });

  it('writes nothing to storage when an upload completes after sign-out', async () => {
    const upload = createDeferred();
    operation.send.mockImplementation(({savePayload}) =>
      upload.promise.then(savePayload),
    );
    await enqueuePayloads('local');
    await stopOutbox();
    device.storage.values.clear();

    upload.resolve('uploaded');
    await advanceClock();

    expect(device.storage.values.size).toBe(0);
  });

  it('sends the next entry when releasing files fails', async () => {
    operation.releaseFiles.mockRejectedValueOnce(new Error('missing file'));

    await enqueuePayloads('first', 'second');

    expect(getSentPayloads()).toEqual(['first', 'second']);
  });

  it('marks an entry of an unknown kind as refused', async () => {
    await outbox.enqueue({kind: 'removedKind'}, 'first');
    await advanceClock(MINUTE_MS);

    expect(getRefusalCodes()).toEqual(['unexpectedError']);
  });
});
