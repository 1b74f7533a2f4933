import type {VisualKind} from '../../../domain/media/types';
import {Refusal} from '../../../domain/refusal';
import {prepareFile, type PreparedFile} from '../../services/media/prepareFile';
import {useAction} from '../core/useAction';
import {useDisclosure} from '../core/useDisclosure';

export interface CameraSession {
  kind: VisualKind;
  onCapture(uri: string): void;
  onClose(): void;
}

export interface MediaPickerState {
  pickFromLibrary(): void;
  openCamera(): void;
  /** The props of `CameraModal`, or null while the camera is closed. */
  camera: CameraSession | null;
  isPreparing: boolean;
  refusal: Refusal | null;
  clearRefusal(): void;
}

/** Gets a photo or clip from the library or the camera, and passes it to `onFile` once it is checked. */
export function useMediaPicker(
  purpose: VisualKind | 'avatar',
  onFile: (file: PreparedFile) => void,
): MediaPickerState {
  const kind = purpose === 'avatar' ? 'photo' : purpose;
  const cameraModal = useDisclosure();
  const preparation = useAction(
    async ({media}, capturedUri: string | null) => {
      const uri =
        capturedUri ?? (await media.picker.pickFromLibrary(kind))?.uri;
      return uri === undefined ? null : prepareFile(media, uri, purpose);
    },
    {onSuccess: file => file && onFile(file)},
  );
  const permission = useAction(
    async ({media}) => {
      if (!(await media.camera.requestPermission(kind))) {
        throw new Refusal('cameraPermissionDenied');
      }
    },
    {onSuccess: cameraModal.open},
  );
  const clearRefusal = (): void => {
    preparation.reset();
    permission.reset();
  };
  const onCapture = (uri: string): void => {
    cameraModal.close();
    preparation.run(uri);
  };
  return {
    pickFromLibrary() {
      clearRefusal();
      preparation.run(null);
    },
    openCamera() {
      clearRefusal();
      permission.run();
    },
    camera: cameraModal.isOpen
      ? {kind, onCapture, onClose: cameraModal.close}
      : null,
    isPreparing: preparation.isPending,
    refusal: preparation.refusal ?? permission.refusal,
    clearRefusal,
  };
}
