import type {PersonalData} from '../core/area';
import {deleteQuery} from '../core/firestore';
import {getScoutingCards} from './store';

export const scoutingPersonalData: PersonalData = {
  // A card only repeats data that the account and profile sections export.
  exportData: async () => ({}),

  eraseData: ({db}, userId) =>
    deleteQuery(getScoutingCards(db).where('playerId', '==', userId)),
};
