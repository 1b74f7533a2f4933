import {useEffect, useState} from 'react';
import type {PreparedFile} from '../../services/media/prepareFile';
import {usePlatform} from '../core/usePlatform';

/** Holds a draft file, and deletes it when it is replaced or the component unmounts. */
export function useOwnedFile(): [
  PreparedFile | null,
  (file: PreparedFile | null) => void,
] {
  const {media, crashReporter} = usePlatform();
  const [file, setFile] = useState<PreparedFile | null>(null);
  useEffect(
    () => () => {
      if (file) {
        media.files.removeFile(file.name).catch(crashReporter.reportError);
      }
    },
    [file, media, crashReporter],
  );
  return [file, setFile];
}
