import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {MediaStore} from '../../src/platform/media';
import {draftFiles} from '../../src/platform/native/media/draftFiles';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** Copies each upload into Documents. Its file URLs open on this phone only. */
export const localMediaStore: MediaStore = {
  async upload(file, _kind, onProgress) {
    const path = `${MEDIA_DIRECTORY}/${file.name}`;
    if (!(await exists(path))) {
      await mkdir(MEDIA_DIRECTORY);
      await copyFile(decodeURI(await draftFiles.getUri(file)), path);
    }
    onProgress(1);
    return {url: `file://${encodeURI(path)}`};
  },

  async remove(url) {
    if (await exists(decodeURI(url))) {
      await unlink(decodeURI(url));
    }
  },
};
