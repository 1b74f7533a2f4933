import * as fileSystem from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {render} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {createRef} from 'react';
import {launchImageLibrary} from 'react-native-image-picker';
import {
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {localMediaStore} from '../../../dev/phone/localMediaStore';
import {camera} from '../../../src/platform/native/media/camera';
import {draftFiles} from '../../../src/platform/native/media/draftFiles';
import {picker} from '../../../src/platform/native/media/picker';
import {resizePhoto} from '../../../src/platform/native/media/resizePhoto';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/app/Documents',
  CachesDirectoryPath: '/var/app/Caches',
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(async () => ({size: 42})),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useCameraDevice: () => ({id: 'back'}),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    requestMicrophonePermission: jest.fn(),
  },
}));

const DRAFT_DIRECTORY = '/var/app/Documents/drafts';
const FILE = {name: 'a.jpg', byteCount: 10};

beforeEach(() => jest.clearAllMocks());

describe('draftFiles', () => {
  it('measures the copy of a content:// URI', async () => {
    const {name, byteCount} = await draftFiles.importFile(
      'content://media/a%3A1',
    );

    expect(fileSystem.copyFile).toHaveBeenCalledWith(
      'content://media/a%3A1',
      `${DRAFT_DIRECTORY}/${name}`,
    );
    expect(fileSystem.stat.mock.calls).toEqual([
      [`${DRAFT_DIRECTORY}/${name}`],
    ]);
    expect(byteCount).toBe(42);
  });

  it.each(['/private/var/app/tmp', '/var/app/tmp', '/var/app/Caches'])(
    'moves a file out of %s',
    async directory => {
      const {name} = await draftFiles.importFile(
        `file://${directory}/ma%C3%A7%201.mov`,
      );

      expect(fileSystem.moveFile).toHaveBeenCalledWith(
        `${directory}/maç 1.mov`,
        `${DRAFT_DIRECTORY}/${name}`,
      );
    },
  );

  it("returns a relative name with the source's extension", async () => {
    expect(
      (await draftFiles.importFile('file:///var/app/tmp/goal.MOV')).name,
    ).toMatch(/^[^/]+\.mov$/);
  });

  it('refuses the URI of a missing file', async () => {
    fileSystem.exists.mockResolvedValue(false);

    await expect(draftFiles.getUri(FILE)).rejects.toMatchObject({
      code: 'draftFileMissing',
    });
  });

  it('reads bytes above 127', async () => {
    fileSystem.read.mockResolvedValue('\xff\xd8');

    expect([...(await draftFiles.readBytes(FILE, 0, 2))]).toEqual([0xff, 0xd8]);
  });

  it('makes no native read at the end of a file', async () => {
    expect(await draftFiles.readBytes(FILE, 10, 4)).toHaveLength(0);
    expect(fileSystem.read).not.toHaveBeenCalled();
  });
});

describe('localMediaStore', () => {
  it('copies an upload into Documents and returns its file URL', async () => {
    fileSystem.exists.mockImplementation(async path =>
      path.startsWith(DRAFT_DIRECTORY),
    );

    const {url} = await localMediaStore.upload(FILE, 'photo', jest.fn());

    expect(url).toBe('file:///var/app/Documents/media/a.jpg');
    expect(fileSystem.copyFile).toHaveBeenCalledWith(
      `file://${DRAFT_DIRECTORY}/a.jpg`,
      '/var/app/Documents/media/a.jpg',
    );
  });
});

describe('picker', () => {
  it("drops the library's own figures", async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {uri: 'file:///a.mp4', fileName: 'a.mp4', duration: 10, fileSize: 1},
      ],
    });

    expect(await picker.pickFromLibrary('video')).toEqual({
      uri: 'file:///a.mp4',
      name: 'a.mp4',
    });
  });

  it('returns null when the library is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await picker.pickFromLibrary('photo')).toBeNull();
  });

  it('refuses when the library permission is denied', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

    await expect(picker.pickFromLibrary('photo')).rejects.toMatchObject({
      code: 'libraryPermissionDenied',
    });
  });

  it('returns null when the document picker is cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await picker.pickDocument()).toBeNull();
  });
});

describe('resizePhoto', () => {
  function mockImage(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({uri: 'file:///resized.jpg'})),
    };
    const context = {
      release: jest.fn(),
      renderAsync: async () => image,
      resize: jest.fn().mockReturnThis(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return {image, context};
  }
  const resizeTo1600 = () =>
    resizePhoto('file:///a.heic', {maxSidePixels: 1600, quality: 0.7});

  it.each([
    [4032, 3024, [[{width: 1600}]]],
    [3024, 4032, [[{height: 1600}]]],
    [800, 600, []],
  ])(
    'limits the longer side of %i × %i',
    async (width, height, expectedCalls) => {
      const {context} = mockImage(width, height);

      await resizeTo1600();

      expect(context.resize.mock.calls).toEqual(expectedCalls);
    },
  );

  it('re-encodes a small photo as JPEG', async () => {
    const {image} = mockImage(800, 600);

    await resizeTo1600();

    expect(image.saveAsync).toHaveBeenCalledWith({
      format: 'jpeg',
      compress: 0.7,
    });
  });

  it('releases the native bitmap when saving fails', async () => {
    const {image} = mockImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(resizeTo1600()).rejects.toThrow('Disk full');

    expect(image.release).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  function renderViewfinder(kind) {
    const ref = createRef();
    render(
      <camera.Viewfinder
        ref={ref}
        kind={kind}
        facing="back"
        onReady={jest.fn()}
        onError={jest.fn()}
      />,
    );
    return ref.current;
  }

  it('reports a denied camera', async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await camera.requestPermission('video')).toBe(false);
  });

  it('asks for the microphone only for a clip', async () => {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: 'authorized',
      microphonePermissionStatus: 'not-determined',
    });

    await camera.requestPermission('photo');
    await camera.requestPermission('video');

    expect(VisionCamera.requestMicrophonePermission).toHaveBeenCalledTimes(1);
  });

  it('records without sound when the microphone is denied', () => {
    VisionCamera.microphonePermissionStatus = 'denied';

    renderViewfinder('video');

    expect(useVideoOutput).toHaveBeenCalledWith(
      expect.objectContaining({enableAudio: false}),
    );
  });

  it('lets the recorder stop itself at 9.5 s', async () => {
    const createRecorder = jest.fn(async () => ({
      startRecording: async onFinished => onFinished('/tmp/a.mp4'),
    }));
    useVideoOutput.mockReturnValue({createRecorder});

    expect(await renderViewfinder('video').recordClip()).toBe(
      'file:///tmp/a.mp4',
    );
    expect(createRecorder).toHaveBeenCalledWith({maxDuration: 9.5});
  });

  it("returns a photo's path as a file URL", async () => {
    usePhotoOutput.mockReturnValue({
      capturePhotoToFile: async () => ({filePath: '/tmp/a b.jpg'}),
    });

    expect(await renderViewfinder('photo').takePhoto()).toBe(
      'file:///tmp/a%20b.jpg',
    );
  });
});
