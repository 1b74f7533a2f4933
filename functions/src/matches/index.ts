import type {matchesCommands} from '../../../domain/matches/commands';
import type {ServerArea} from '../core/area';
import {alertJob} from './alerts';
import {cancelMatch, editMatch} from './changeMatch';
import {createMatch, repeatMatch} from './createMatch';
import {approveResponse, confirmAttendance, respondToMatch} from './joinMatch';
import {declineResponse, withdrawResponse} from './leaveMatch';
import {createMatchLinkRouter} from './linkRouter';
import {getLatestOwnMatch, listMatches, listMyMatches} from './listMatches';
import {listNeighbourhoods} from './listNeighbourhoods';
import {listResponders} from './listResponders';
import {matchPauseJob} from './pauseMatch';
import {syncMatchesAfterProfileWrite} from './profileTrigger';
import {markPlayedMatches, sendReminders} from './sweepTasks';

export const matchesArea: ServerArea<typeof matchesCommands> = {
  handlers: {
    createMatch,
    editMatch,
    cancelMatch,
    repeatMatch,
    respondToMatch,
    withdrawResponse,
    confirmAttendance,
    approveResponse,
    declineResponse,
    listMatches,
    listMyMatches,
    listResponders,
    getLatestOwnMatch,
    listNeighbourhoods,
  },
  triggers: {profiles: syncMatchesAfterProfileWrite},
  jobs: [alertJob, matchPauseJob],
  sweepTasks: [sendReminders, markPlayedMatches],
  createRouter: createMatchLinkRouter,
};
