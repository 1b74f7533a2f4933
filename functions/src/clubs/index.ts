import type {clubsCommands} from '../../../domain/clubs/commands';
import type {ServerArea} from '../core/area';
import {
  acceptRosterInvitation,
  cancelRosterInvitation,
  declineRosterInvitation,
  inviteToRoster,
  leaveRoster,
  removeFromRoster,
} from './changeRoster';
import {getClubPage} from './clubPage';
import {editClub, setClubLogo} from './editClub';
import {getRosterStatus, listRosterInvitations} from './listRoster';
import {
  approveVerification,
  listVerificationQueue,
  rejectVerification,
} from './reviewVerification';
import {createClubPageRouter} from './publicClubPage';
import {submitVerification} from './submitVerification';

export const clubsArea: ServerArea<typeof clubsCommands> = {
  handlers: {
    getClubPage,
    editClub,
    setClubLogo,
    inviteToRoster,
    cancelRosterInvitation,
    removeFromRoster,
    acceptRosterInvitation,
    declineRosterInvitation,
    leaveRoster,
    getRosterStatus,
    listRosterInvitations,
    submitVerification,
    listVerificationQueue,
    approveVerification,
    rejectVerification,
  },
  createRouter: createClubPageRouter,
};
