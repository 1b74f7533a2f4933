import * as accounts from './accounts/tr';
import * as announcements from './announcements/tr';
import * as blocks from './blocks/tr';
import * as clubs from './clubs/tr';
import * as common from './common/tr';
import * as endorsements from './endorsements/tr';
import * as feed from './feed/tr';
import * as matches from './matches/tr';
import * as media from './media/tr';
import * as messages from './messages/tr';
import * as moderation from './moderation/tr';
import * as notices from './notices/tr';
import * as profiles from './profiles/tr';
import * as scouting from './scouting/tr';
import * as settings from './settings/tr';

export const tr = {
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
