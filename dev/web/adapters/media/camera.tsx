import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import {SECOND_MS} from '../../../../domain/time';
import {
  MAX_RECORDING_SECONDS,
  type DeviceCamera,
  type ViewfinderProps,
} from '../../../../src/platform/media';

const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** A missing camera is not a denial. The viewfinder reports it. */
async function requestPermission(): Promise<boolean> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({video: true}));
    return true;
  } catch (error) {
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'}));
}

function Viewfinder({
  facing,
  onReady,
  onError,
  ref,
}: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const activeRecorder = useRef<MediaRecorder | null>(null);
  const getVideo = (): HTMLVideoElement => videoRef.current as HTMLVideoElement;

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const video = getVideo();
    const facingMode = facing === 'back' ? 'environment' : 'user';
    const streamRequest = navigator.mediaDevices
      .getUserMedia({video: {facingMode}})
      .then(
        stream => (video.srcObject = stream),
        error => reportError(error),
      );
    return () => {
      void streamRequest.then(stream => stream && stopStream(stream));
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureFrame(getVideo()),
    recordClip: () =>
      new Promise((resolve, reject) => {
        const recorder = new MediaRecorder(
          getVideo().srcObject as MediaStream,
          {mimeType: 'video/mp4'},
        );
        activeRecorder.current = recorder;
        recorder.ondataavailable = ({data}) =>
          resolve(URL.createObjectURL(data));
        recorder.onerror = reject;
        recorder.start();
        setTimeout(() => recorder.stop(), MAX_RECORDING_SECONDS * SECOND_MS);
      }),
    stopRecording: async () => activeRecorder.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={onReady}
      style={PREVIEW_STYLE}
    />
  );
}

export const camera: DeviceCamera = {requestPermission, Viewfinder};
