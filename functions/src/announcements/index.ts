import type {announcementsCommands} from '../../../domain/announcements/commands';
import type {ServerArea} from '../core/area';
import {
  cancelTrialsAfterProfileWrite,
  trialCancellationJob,
} from './cancelTrials';
import {closeAnnouncement, rejectionJob} from './closeAnnouncement';
import {
  makeOffer,
  rejectApplication,
  shortlistApplication,
} from './clubActions';
import {
  getAnnouncement,
  listAnnouncements,
  listOwnAnnouncements,
} from './listAnnouncements';
import {listApplicants, listMyApplications} from './listApplications';
import {
  acceptOffer,
  applyToAnnouncement,
  declineOffer,
  withdrawApplication,
} from './playerActions';
import {createAnnouncement, editAnnouncement} from './postAnnouncement';

export const announcementsArea: ServerArea<typeof announcementsCommands> = {
  handlers: {
    createAnnouncement,
    editAnnouncement,
    closeAnnouncement,
    getAnnouncement,
    listAnnouncements,
    listOwnAnnouncements,
    applyToAnnouncement,
    withdrawApplication,
    acceptOffer,
    declineOffer,
    shortlistApplication,
    makeOffer,
    rejectApplication,
    listMyApplications,
    listApplicants,
  },
  triggers: {profiles: cancelTrialsAfterProfileWrite},
  jobs: [rejectionJob, trialCancellationJob],
};
