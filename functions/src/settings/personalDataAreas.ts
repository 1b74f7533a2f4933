import {accountsPersonalData} from '../accounts/personalData';
import {announcementsPersonalData} from '../announcements/personalData';
import {blocksPersonalData} from '../blocks/personalData';
import {clubsPersonalData} from '../clubs/personalData';
import type {PersonalData} from '../core/area';
import {endorsementsPersonalData} from '../endorsements/personalData';
import {feedPersonalData} from '../feed/personalData';
import {matchesPersonalData} from '../matches/personalData';
import {mediaPersonalData} from '../media/personalData';
import {messagesPersonalData} from '../messages/personalData';
import {moderationPersonalData} from '../moderation/personalData';
import {noticesPersonalData} from '../notices/personalData';
import {profilesPersonalData} from '../profiles/personalData';
import {scoutingPersonalData} from '../scouting/personalData';
import {settingsPersonalData} from './personalData';

/**
 * Every area's personal data, in erasure order. Earlier areas write notices,
 * release files and read the profile, so the areas that own those come later.
 */
export const PERSONAL_DATA_AREAS: Record<string, PersonalData> = {
  matches: matchesPersonalData,
  announcements: announcementsPersonalData,
  clubs: clubsPersonalData,
  endorsements: endorsementsPersonalData,
  messages: messagesPersonalData,
  blocks: blocksPersonalData,
  feed: feedPersonalData,
  scouting: scoutingPersonalData,
  profiles: profilesPersonalData,
  media: mediaPersonalData,
  moderation: moderationPersonalData,
  notices: noticesPersonalData,
  settings: settingsPersonalData,
  accounts: accountsPersonalData,
};
