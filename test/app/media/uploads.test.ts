import {MINUTE_MS} from '../../../domain/time';
import {Refusal} from '../../../domain/refusal';
import {createHttpMediaStore} from '../../../src/platform/httpMediaStore';
import {callCommand} from '../../../src/services/core/commands';
import {shareOperation} from '../../../src/services/feed/operations';
import {prepareFile} from '../../../src/services/media/prepareFile';
import {createQueryClient} from '../../../src/services/offline/queryClient';
import {createTestMedia} from './testMedia';

jest.mock('../../../src/services/core/commands', () => ({
  callCommand: jest.fn(),
}));

describe('prepareFile', () => {
  const JPEG_BYTES = Buffer.from('ffd8ffda0002ffd9', 'hex');
  const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0');

  /** Each resize yields the next of `resizedByteCounts`, and fails when none is left. */
  function createMedia(pickedBytes, resizedByteCounts = []) {
    const media = createTestMedia();
    media.bytesByUri.set('picked', pickedBytes);
    media.resizePhoto.mockRejectedValue(new Error('Cannot decode'));
    for (const byteCount of resizedByteCounts) {
      media.bytesByUri.set(`resized-${byteCount}`, Buffer.alloc(byteCount));
      media.resizePhoto.mockResolvedValueOnce(`resized-${byteCount}`);
    }
    return media;
  }

  it('compresses a photo further until it is under 600 KB', async () => {
    const media = createMedia(JPEG_BYTES, [900_000, 550_000, 200_000]);

    expect((await prepareFile(media, 'picked', 'photo')).byteCount).toBe(
      550_000,
    );
  });

  it('keeps only the resized file', async () => {
    const media = createMedia(HEIC_BYTES, [900_000, 550_000]);

    const {name} = await prepareFile(media, 'picked', 'photo');

    expect(await media.files.listNames()).toEqual([name]);
  });

  it('names a format that the device cannot convert', async () => {
    await expect(
      prepareFile(createMedia(HEIC_BYTES), 'picked', 'photo'),
    ).rejects.toMatchObject({params: {fileFormat: 'HEIC'}});
  });

  it('keeps no copy of a refused file', async () => {
    const media = createMedia(JPEG_BYTES.subarray(0, 6), [1000]);

    await expect(prepareFile(media, 'picked', 'photo')).rejects.toMatchObject({
      code: 'fileDamaged',
    });

    expect(await media.files.listNames()).toEqual([]);
  });
});

describe('the HTTP MediaStore', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startUpload(signal?) {
    const request = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: () => request.onabort(),
    };
    global.XMLHttpRequest = jest.fn(() => request);
    const auth = {
      authStateReady: jest.fn(),
      currentUser: {getIdToken: async () => 'token'},
    };
    const store = createHttpMediaStore(
      auth,
      'http://127.0.0.1:1',
      async () => 'body',
    );
    const onProgress = jest.fn();
    const outcome = store
      .upload({name: 'a'}, 'photo', onProgress, signal)
      .catch(({code}) => code);
    await jest.advanceTimersByTimeAsync(0);
    const sendResponse = (status, response) =>
      Object.assign(request, {status, response}).onload();
    return {request, onProgress, outcome, sendResponse};
  }

  it('reports progress as a fraction', async () => {
    const {request, onProgress} = await startUpload();

    request.upload.onprogress({loaded: 16, total: 25});

    expect(onProgress).toHaveBeenCalledWith(0.64);
  });

  it('lets a slow upload run while it makes progress', async () => {
    const {request, outcome, sendResponse} = await startUpload();

    for (let loaded = 1; loaded <= 10; loaded += 1) {
      jest.advanceTimersByTime(MINUTE_MS / 2);
      request.upload.onprogress({loaded, total: 10});
    }
    sendResponse(201, {url: '/media/a'});

    expect(await outcome).toEqual({url: '/media/a'});
  });

  it('times out after a minute without progress', async () => {
    const {outcome} = await startUpload();

    jest.advanceTimersByTime(MINUTE_MS);

    expect(await outcome).toBe('timeout');
  });

  it('aborts the request when it is cancelled', async () => {
    const abortController = new AbortController();
    const {outcome} = await startUpload(abortController.signal);

    abortController.abort();

    expect(await outcome).toBe('uploadCancelled');
  });

  it("treats a proxy's error page as a temporary failure", async () => {
    const {outcome, sendResponse} = await startUpload();

    sendResponse(502, null);

    expect(await outcome).toBe('serverBusy');
  });
});

describe('shareOperation', () => {
  const DRAFT = {
    shareId: 'share',
    kind: 'photo',
    text: '',
    file: {name: 'a', kind: 'photo'},
    mediaUrl: '/media/old',
  };

  function createContext(signal = new AbortController().signal) {
    const media = createTestMedia();
    media.store.upload.mockResolvedValue({url: '/media/new'});
    callCommand
      .mockReset()
      .mockResolvedValue({share: {id: 'share', authorId: 'user'}});
    return {
      platform: {media},
      queryClient: createQueryClient(),
      savePayload: jest.fn(),
      signal,
    };
  }

  it('does not upload again after a lost reply', async () => {
    const context = createContext();

    await shareOperation.send(context, DRAFT);

    expect(context.platform.media.store.upload).not.toHaveBeenCalled();
  });

  it('uploads again when the earlier upload has been swept', async () => {
    const context = createContext();
    callCommand.mockRejectedValueOnce(new Refusal('uploadNotFound'));

    await shareOperation.send(context, DRAFT);

    expect(callCommand.mock.calls.map(([, , input]) => input.mediaUrl)).toEqual(
      ['/media/old', '/media/new'],
    );
  });

  it('posts nothing when it is cancelled as the upload finishes', async () => {
    const abortController = new AbortController();
    abortController.abort();
    const context = createContext(abortController.signal);

    await expect(
      shareOperation.send(context, {...DRAFT, mediaUrl: null}),
    ).rejects.toMatchObject({code: 'uploadCancelled'});

    expect(callCommand).not.toHaveBeenCalled();
  });
});
