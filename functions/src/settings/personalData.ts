import type {PersonalData} from '../core/area';
import {readDocument} from '../core/firestore';
import {getSettingsRef} from './store';

export const settingsPersonalData: PersonalData = {
  async exportData({db}, userId) {
    return {settings: await readDocument(db, getSettingsRef(db, userId))};
  },

  async eraseData({db}, userId) {
    await getSettingsRef(db, userId).delete();
  },
};
