import type {scoutingCommands} from '../../../domain/scouting/commands';
import type {ServerArea} from '../core/area';
import {
  syncCardAfterFollowWrite,
  syncCardAfterRosterWrite,
  syncCardsAfterBirthdays,
  syncCardsAfterProfileWrite,
} from './cards';
import {scoutPlayers} from './scoutPlayers';

export const scoutingArea: ServerArea<typeof scoutingCommands> = {
  handlers: {scoutPlayers},
  triggers: {
    profiles: syncCardsAfterProfileWrite,
    follows: syncCardAfterFollowWrite,
    rosterLinks: syncCardAfterRosterWrite,
  },
  sweepTasks: [syncCardsAfterBirthdays],
};
