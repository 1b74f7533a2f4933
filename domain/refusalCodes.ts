import type {AccountsRefusalCode} from './accounts/refusals';
import type {AnnouncementsRefusalCode} from './announcements/refusals';
import type {BlocksRefusalCode} from './blocks/refusals';
import type {ClubsRefusalCode} from './clubs/refusals';
import type {EndorsementsRefusalCode} from './endorsements/refusals';
import type {FeedRefusalCode} from './feed/refusals';
import type {MatchesRefusalCode} from './matches/refusals';
import type {MediaRefusalCode} from './media/refusals';
import type {MessagesRefusalCode} from './messages/refusals';
import type {ModerationRefusalCode} from './moderation/refusals';
import type {NoticesRefusalCode} from './notices/refusals';
import type {ProfilesRefusalCode} from './profiles/refusals';
import type {ScoutingRefusalCode} from './scouting/refusals';
import type {SettingsRefusalCode} from './settings/refusals';

export type CommonRefusalCode =
  | 'accountMissing'
  | 'accountPending'
  | 'accountSuspended'
  | 'cityRequired'
  | 'dateInvalid'
  | 'invalidInput'
  | 'notAvailable'
  | 'offline'
  | 'permissionDenied'
  | 'profileNotAvailable'
  | 'rateLimited'
  | 'requestTooLarge'
  | 'serverBusy'
  | 'textHasContactDetails'
  | 'textHasSocialHandle'
  | 'textRequired'
  | 'textTooLong'
  | 'timeout'
  | 'unauthenticated'
  | 'unexpectedError';

export type RefusalCode =
  | CommonRefusalCode
  | AccountsRefusalCode
  | AnnouncementsRefusalCode
  | BlocksRefusalCode
  | ClubsRefusalCode
  | EndorsementsRefusalCode
  | FeedRefusalCode
  | MatchesRefusalCode
  | MediaRefusalCode
  | MessagesRefusalCode
  | ModerationRefusalCode
  | NoticesRefusalCode
  | ProfilesRefusalCode
  | ScoutingRefusalCode
  | SettingsRefusalCode;
