import {useRef, useState, type RefObject} from 'react';
import type {VisualKind} from '../../../domain/media/types';
import type {ViewfinderHandle} from '../../platform/media';

type CameraStatus =
  'starting' | 'ready' | 'takingPhoto' | 'recording' | 'failed';

interface CameraCapture {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  status: CameraStatus;
  onReady(): void;
  onError(): void;
  /** Takes a photo, starts a recording or stops it. */
  pressShutter(): void;
}

export function useCameraCapture(
  kind: VisualKind,
  onCapture: (uri: string) => void,
): CameraCapture {
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const onError = (): void => setStatus('failed');

  const captureMedia = async (viewfinder: ViewfinderHandle): Promise<void> => {
    setStatus(kind === 'photo' ? 'takingPhoto' : 'recording');
    const uri = await (kind === 'photo'
      ? viewfinder.takePhoto()
      : viewfinder.recordClip());
    // Closing the camera also ends a recording, which the user then does not want.
    if (viewfinderRef.current) {
      onCapture(uri);
    }
  };

  return {
    viewfinderRef,
    status,
    onReady: () => setStatus('ready'),
    onError,
    pressShutter() {
      const viewfinder = viewfinderRef.current;
      if (viewfinder) {
        (status === 'recording'
          ? viewfinder.stopRecording()
          : captureMedia(viewfinder)
        ).catch(onError);
      }
    },
  };
}
