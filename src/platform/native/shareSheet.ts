import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from '../types';

const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({name, type, text}) {
    // Android's receiving app reads the file after Share.open resolves, so it is not deleted here.
    const path = `${SHARED_DIRECTORY}/${name}`;
    await mkdir(SHARED_DIRECTORY);
    await writeFile(path, text, 'utf8');
    await Share.open({url: `file://${path}`, type, failOnCancel: false});
  },
  async removeSharedFiles() {
    if (await exists(SHARED_DIRECTORY)) {
      await unlink(SHARED_DIRECTORY);
    }
  },
};
