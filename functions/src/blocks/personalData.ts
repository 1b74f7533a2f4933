import type {PersonalData} from '../core/area';
import {deleteQuery, readAllPages} from '../core/firestore';
import {getBlocks} from './store';

export const blocksPersonalData: PersonalData = {
  async exportData({db}, userId) {
    return {
      blocks: await readAllPages(
        getBlocks(db).where('blockerId', '==', userId),
      ),
    };
  },

  async eraseData({db}, userId) {
    await deleteQuery(getBlocks(db).where('blockerId', '==', userId));
    await deleteQuery(getBlocks(db).where('blockedId', '==', userId));
  },
};
