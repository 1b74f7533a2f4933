import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from '../types';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({name, type, text}) {
    // Android's receiving app reads the file after Share.open resolves, so it is not deleted here.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    await Share.open({url: `file://${path}`, type, failOnCancel: false});
  },
};
