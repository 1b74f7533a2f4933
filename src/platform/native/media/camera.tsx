import {
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
  type Recorder,
} from 'react-native-vision-camera';
import type {VisualKind} from '../../../../domain/media/types';
import {
  MAX_RECORDING_SECONDS,
  type DeviceCamera,
  type ViewfinderProps,
} from '../../media';

/** Gives about 6 MB for a full-length clip. */
const VIDEO_BITS_PER_SECOND = 5_000_000;

async function requestPermission(kind: VisualKind): Promise<boolean> {
  if (
    VisionCamera.cameraPermissionStatus !== 'authorized' &&
    !(await VisionCamera.requestCameraPermission())
  ) {
    return false;
  }
  if (
    kind === 'video' &&
    VisionCamera.microphonePermissionStatus === 'not-determined'
  ) {
    await VisionCamera.requestMicrophonePermission();
  }
  return true;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function toFileUrl(path: string): string {
  return `file://${encodeURI(path)}`;
}

function Viewfinder({
  kind,
  facing,
  onReady,
  onError,
  ref,
}: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice(facing);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: VisionCamera.microphonePermissionStatus === 'authorized',
    fileType: 'mp4',
  });
  const activeRecorder = useRef<Recorder | null>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return toFileUrl(filePath);
    },
    async recordClip() {
      const recorder = await videoOutput.createRecorder({
        maxDuration: MAX_RECORDING_SECONDS,
      });
      activeRecorder.current = recorder;
      return new Promise((resolve, reject) => {
        recorder
          .startRecording(filePath => resolve(toFileUrl(filePath)), reject)
          .catch(reject);
      });
    },
    async stopRecording() {
      if (activeRecorder.current?.isRecording) {
        await activeRecorder.current.stopRecording();
      }
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isInForeground}
      outputs={[kind === 'photo' ? photoOutput : videoOutput]}
      resizeMode="contain"
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: DeviceCamera = {requestPermission, Viewfinder};
