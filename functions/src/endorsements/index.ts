import type {endorsementsCommands} from '../../../domain/endorsements/commands';
import type {ServerArea} from '../core/area';
import {
  endorsePlayer,
  getGivenEndorsement,
  withdrawEndorsement,
} from './endorse';
import {listReceivedEndorsements} from './listReceived';
import {listEndorsementReviews, reviewEndorsement} from './review';

export const endorsementsArea: ServerArea<typeof endorsementsCommands> = {
  handlers: {
    endorsePlayer,
    withdrawEndorsement,
    getGivenEndorsement,
    listReceivedEndorsements,
    listEndorsementReviews,
    reviewEndorsement,
  },
};
