import type {commands} from '../../../domain/commands';
import type {AreaExtensions, CommandHandlers} from '../core/area';
import {accountsArea} from '../accounts';
import {announcementsArea} from '../announcements';
import {blocksArea} from '../blocks';
import {clubsArea} from '../clubs';
import {endorsementsArea} from '../endorsements';
import {feedArea} from '../feed';
import {matchesArea} from '../matches';
import {mediaArea} from '../media';
import {messagesArea} from '../messages';
import {moderationArea} from '../moderation';
import {noticesArea} from '../notices';
import {profilesArea} from '../profiles';
import {scoutingArea} from '../scouting';
import {settingsArea} from '../settings';

export const areas: AreaExtensions[] = [
  accountsArea,
  announcementsArea,
  blocksArea,
  clubsArea,
  endorsementsArea,
  feedArea,
  matchesArea,
  mediaArea,
  messagesArea,
  moderationArea,
  noticesArea,
  profilesArea,
  scoutingArea,
  settingsArea,
];

export const handlers: CommandHandlers<typeof commands> = {
  ...accountsArea.handlers,
  ...announcementsArea.handlers,
  ...blocksArea.handlers,
  ...clubsArea.handlers,
  ...endorsementsArea.handlers,
  ...feedArea.handlers,
  ...matchesArea.handlers,
  ...mediaArea.handlers,
  ...messagesArea.handlers,
  ...moderationArea.handlers,
  ...noticesArea.handlers,
  ...profilesArea.handlers,
  ...scoutingArea.handlers,
  ...settingsArea.handlers,
};
