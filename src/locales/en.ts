import * as accounts from './accounts/en';
import * as announcements from './announcements/en';
import * as blocks from './blocks/en';
import * as clubs from './clubs/en';
import * as common from './common/en';
import * as endorsements from './endorsements/en';
import * as feed from './feed/en';
import * as matches from './matches/en';
import * as media from './media/en';
import * as messages from './messages/en';
import * as moderation from './moderation/en';
import * as notices from './notices/en';
import * as profiles from './profiles/en';
import * as scouting from './scouting/en';
import * as settings from './settings/en';

export const en = {
  accounts: accounts.default,
  announcements: announcements.default,
  blocks: blocks.default,
  clubs: clubs.default,
  common: common.default,
  endorsements: endorsements.default,
  feed: feed.default,
  matches: matches.default,
  media: media.default,
  messages: messages.default,
  moderation: moderation.default,
  notices: notices.default,
  profiles: profiles.default,
  scouting: scouting.default,
  settings: settings.default,
  refusals: {
    ...accounts.refusals,
    ...announcements.refusals,
    ...blocks.refusals,
    ...clubs.refusals,
    ...common.refusals,
    ...endorsements.refusals,
    ...feed.refusals,
    ...matches.refusals,
    ...media.refusals,
    ...messages.refusals,
    ...moderation.refusals,
    ...notices.refusals,
    ...profiles.refusals,
    ...scouting.refusals,
    ...settings.refusals,
  },
};
