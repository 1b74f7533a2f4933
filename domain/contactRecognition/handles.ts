import {findRanges, type NormalizedText, type TextRange} from './normalization';
import {findUsernames, hasUsernameShape, type UsernameCues} from './usernames';

const SERVICES =
  '[i1l]nst[a4]gram|[i1l]nst[a4]?|ig|snapchat|snap|sc|tiktok|telegram|tg|discord|dc|twitter|tivitir|facebook|feysbuk|feys|messenger|threads|twitch|skype|kik|psn|steam|roblox';
const CASE_SUFFIX = '(?:[iu]?[mn]|s?[iu]n?)?(?:[dt][ae](?:n|ki)?|y?[aeiu])?';

const CUES: UsernameCues = {
  service: new RegExp(
    `^(?:${SERVICES}|kullanici|username|gamertag|socials)${CASE_SUFFIX}$`,
  ),
  ownAccount: new RegExp(`^(?:${SERVICES}|nick)(?:[iu]?m|si)$`),
  ambiguous: new RegExp(
    `^(?:face|fb|gram|tok|tt|x|yt|youtube|signal|xbox|whatsapp|wp|hesa[bp]|kanal|profil|nick|handle|account|dm|ekle|ekleyin|arat|add|follow)${CASE_SUFFIX}$`,
  ),
};

const DOT = '(?: ?\\. ?| (?:nokta|dot) )';
const SITES = [
  `(?:instagram|tiktok|facebook|fb|twitter|x|snapchat|threads|whatsapp|discord|linkedin|steamcommunity|kick|vk)${DOT}(?:com|net)`,
  `(?:wa|t|m|ig|fb|telegram|signal)${DOT}me`,
  `discord${DOT}gg`,
  `twitch${DOT}tv`,
  `linktr${DOT}ee`,
  'youtube\\.com(?=/(?:@|c/|channel/|user/))',
];
const PROFILE_LINK = new RegExp(
  `\\b(?:https?://)?(?:[a-z]{1,4}\\.)?(?:${SITES.join('|')})(?: ?/ ?| (?:slash|bolu) )[\\w@+][^ ]{0,200}`,
  'g',
);
const DISCORD_TAG = /\b[a-z][\w.]{1,31} ?#\d{4}\b/g;
const MENTION = /\B@\w[\w.]{1,38}\w/g;
const SPACED_MENTION = /\B@ [a-z]{1,20}[\w.]{0,20}_[\w.]{0,20}/g;
const SOCIAL_CONTEXT = new RegExp(
  `\\b(?:${SERVICES}|takip|follow|ekle|add|dm|hesa[bp]|socials)${CASE_SUFFIX}\\b`,
);

/** A shorter plain "@word" usually addresses a teammate or names a place. */
const MIN_PLAIN_MENTION_LENGTH = 9;

function findMentions(text: string): TextRange[] {
  const hasSocialContext = SOCIAL_CONTEXT.test(text);
  return findRanges(text, MENTION).filter(({value}) => {
    const name = value.slice(1);
    const isWord = /^[a-z]/.test(name);
    return (
      hasUsernameShape(name) ||
      (isWord &&
        (hasSocialContext ||
          value === text ||
          name.length >= MIN_PLAIN_MENTION_LENGTH))
    );
  });
}

export function findHandles(normalized: NormalizedText): TextRange[] {
  const {text} = normalized;
  return [
    ...[PROFILE_LINK, DISCORD_TAG, SPACED_MENTION].flatMap(pattern =>
      findRanges(text, pattern),
    ),
    ...findMentions(text),
    ...findUsernames(normalized, CUES),
  ];
}
