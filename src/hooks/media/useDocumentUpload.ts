import {useRef} from 'react';
import type {Refusal} from '../../../domain/refusal';
import {prepareFile} from '../../services/media/prepareFile';
import {useAction} from '../core/useAction';
import {useUpload} from './useUpload';

export interface UploadedDocument {
  url: string;
  /** The name of the file that the user picked. */
  name: string;
  byteCount: number;
}

interface DocumentUploadState {
  /** Picks a PDF or an image from the device's files. */
  pickDocument(): void;
  /** Picks an image from the photo library. */
  pickPhoto(): void;
  cancel(): void;
  /** From 0 to 1, or null while nothing is uploading. */
  progress: number | null;
  refusal: Refusal | null;
}

export function useDocumentUpload(
  onUploaded: (document: UploadedDocument) => void,
): DocumentUploadState {
  const pickedName = useRef('');
  const upload = useUpload((url, {byteCount}) =>
    onUploaded({url, name: pickedName.current, byteCount}),
  );
  const selection = useAction(
    async ({media}, source: 'files' | 'library') => {
      const picked = await (source === 'files'
        ? media.picker.pickDocument()
        : media.picker.pickFromLibrary('photo'));
      if (!picked) {
        return null;
      }
      const file = await prepareFile(media, picked.uri, 'document');
      pickedName.current = picked.name;
      return file;
    },
    {onSuccess: file => file && upload.start(file)},
  );
  return {
    pickDocument: () => selection.run('files'),
    pickPhoto: () => selection.run('library'),
    cancel: upload.cancel,
    progress: upload.progress,
    refusal: selection.refusal ?? upload.refusal,
  };
}
