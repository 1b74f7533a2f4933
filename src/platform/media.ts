import type {ComponentType, Ref} from 'react';
import type {MediaKind, VisualKind} from '../../domain/media/types';

/** A recording's container can be longer than requested, so the camera stops before the limit. */
export const MAX_RECORDING_SECONDS = 9.5;

/** A file in the app's draft directory. `name` is relative, because iOS renames that directory. */
export interface LocalFile {
  name: string;
  byteCount: number;
}

export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. */
  upload(
    file: LocalFile,
    kind: MediaKind,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<{url: string}>;
  /** Removes an upload that nothing refers to. */
  remove(url: string): Promise<void>;
}

/** The draft directory, which the system does not purge. */
export interface DraftFiles {
  /** Stores the content of `uri` under a new name. A temporary source file does not remain. */
  importFile(uri: string): Promise<LocalFile>;
  /** Rejects with `draftFileMissing` if the file no longer exists. */
  getUri(file: LocalFile): Promise<string>;
  readBytes(
    file: LocalFile,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  listNames(): Promise<string[]>;
  /** Also succeeds if the file does not exist. */
  removeFile(name: string): Promise<void>;
}

/** Each method resolves with null when the user cancels. */
export interface MediaPicker {
  pickFromLibrary(kind: VisualKind): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
}

export interface PickedFile {
  uri: string;
  name: string;
}

export interface ResizeOptions {
  maxSidePixels: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/** The capture methods resolve with the URI of a temporary file. */
export interface ViewfinderHandle {
  takePhoto(): Promise<string>;
  /** Records until `stopRecording` is called or `MAX_RECORDING_SECONDS` have passed. */
  recordClip(): Promise<string>;
  stopRecording(): Promise<void>;
}

export interface ViewfinderProps {
  kind: VisualKind;
  facing: 'back' | 'front';
  onReady(): void;
  onError(error: unknown): void;
  ref: Ref<ViewfinderHandle>;
}

export interface DeviceCamera {
  /** Resolves with whether the camera is allowed. Without the microphone, clips are silent. */
  requestPermission(kind: VisualKind): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface MediaPlatform {
  store: MediaStore;
  files: DraftFiles;
  picker: MediaPicker;
  camera: DeviceCamera;
  /** Re-encodes the image at `uri` as an upright JPEG, and returns the URI of a temporary file. */
  resizePhoto(uri: string, options: ResizeOptions): Promise<string>;
  openPermissionSettings(): Promise<void>;
}
