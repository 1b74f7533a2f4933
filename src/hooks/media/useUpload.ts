import {useEffect, useRef, useState} from 'react';
import type {Refusal} from '../../../domain/refusal';
import type {PreparedFile} from '../../services/media/prepareFile';
import {uploadFile} from '../../services/media/upload';
import {useAction} from '../core/useAction';
import {useOwnedFile} from './useOwnedFile';

interface UploadState {
  /** Takes ownership of `file`, and cancels an upload that is in progress. */
  start(file: PreparedFile): void;
  retry(): void;
  cancel(): void;
  /** From 0 to 1, or null while nothing is uploading. */
  progress: number | null;
  refusal: Refusal | null;
}

/** Uploads one file at a time while the component is mounted. Shares use the outbox instead. */
export function useUpload(
  onUploaded: (url: string, file: PreparedFile) => void,
): UploadState {
  const [currentFile, setCurrentFile] = useOwnedFile();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const {run, reset, isPending, refusal} = useAction(
    (platform, file: PreparedFile) => {
      abortController.current?.abort();
      abortController.current = new AbortController();
      return uploadFile(
        platform,
        file,
        setProgress,
        abortController.current.signal,
      );
    },
    {
      onSuccess(url, file) {
        setCurrentFile(null);
        onUploaded(url, file);
      },
    },
  );
  const start = (file: PreparedFile): void => {
    setCurrentFile(file);
    setProgress(0);
    run(file);
  };
  return {
    start,
    retry: () => currentFile && start(currentFile),
    cancel() {
      reset();
      abortController.current?.abort();
      setCurrentFile(null);
    },
    progress: isPending ? progress : null,
    refusal,
  };
}
