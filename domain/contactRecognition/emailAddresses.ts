import {findRanges, type NormalizedText, type TextRange} from './normalization';
import {findUsernames, hasUsernameShape, type UsernameCues} from './usernames';

const PROVIDERS =
  'g ?mail|gmeyil|cimeyil|hotmail|outlook|yahoo|icloud|yandex|protonmail|mynet';
const MAIL_WORDS = `${PROVIDERS}|e?mail|meyil|eposta`;

const CUES: UsernameCues = {
  service: new RegExp(`^(?:${PROVIDERS})(?:[dt][ae]n?)?$`),
  ownAccount: new RegExp(`^(?:${PROVIDERS})[iu]?m$`),
  ambiguous: new RegExp(`^(?:${MAIL_WORDS})(?:i?m)?$`),
};
const MAIL_CONTEXT = new RegExp(`\\b(?:${MAIL_WORDS}|e-posta|adresim)`);

function buildBracketedPattern(words: string): string {
  return ` ?[([{<*_-] ?(?:${words}) ?[)\\]}>*_-] ?`;
}

const LOCAL_WORD = '[a-z0-9][\\w.+-]{0,63}';
const LOCAL_PART = `\\b${LOCAL_WORD}(?: (?:nokta|dot|alt ?tire|alt ?cizgi|tire|underscore|dash) ${LOCAL_WORD}){0,3}`;
const AT_SIGN = `(?:${buildBracketedPattern('at|et|a|@')}| ?@ ?| (?:[ae]t isareti|at sign|kuyruklu a) )`;
const AT_WORD = ' [ae]t ';
const SPELLED_DOT = `(?:${buildBracketedPattern('nokta|dot|\\.')}| ?(?:nokta|dot) ?| \\. ?)`;
const DOT = `(?:${SPELLED_DOT}|[.,])`;
const LABEL = '[a-z][a-z0-9-]{1,40}';
const TOP_LEVEL_DOMAINS = 'com|net|org|edu|gov|info|io|co|tr|uk|example';

/** "net" is also a word in both languages, so only "com" and "org" count after a space. */
const DOMAIN = `${LABEL}(?:${DOT}${LABEL}){0,3}(?:${DOT}(?:${TOP_LEVEL_DOMAINS})|[.,]? (?:com|org))\\b`;

const UNAMBIGUOUS_ADDRESSES = [
  `\\b${LOCAL_WORD}@(?:[a-z0-9-]{1,63}\\.){1,4}[a-z]{2,24}\\b`,
  `${LOCAL_PART}${AT_SIGN}${DOMAIN}`,
  `${LOCAL_PART}(?:${AT_SIGN}|${AT_WORD})(?:${PROVIDERS})\\b`,
  `${LOCAL_PART}[ *]{1,3}(?:${PROVIDERS})(?:${DOT}| )com\\b`,
].map(source => new RegExp(source, 'g'));

const WORDED_ADDRESS = new RegExp(`${LOCAL_PART}${AT_WORD}${DOMAIN}`, 'g');
const SPELLED_DOT_PATTERN = new RegExp(SPELLED_DOT);

/** "Look at example.org" names a site. An address also has a spelled dot, a username or a word for mail. */
function findWordedAddresses(text: string): TextRange[] {
  const hasMailContext = MAIL_CONTEXT.test(text);
  return findRanges(text, WORDED_ADDRESS).filter(
    ({value}) =>
      hasMailContext ||
      SPELLED_DOT_PATTERN.test(value) ||
      hasUsernameShape(value.slice(0, value.indexOf(' '))),
  );
}

export function findEmailAddresses(normalized: NormalizedText): TextRange[] {
  const {text} = normalized;
  return [
    ...UNAMBIGUOUS_ADDRESSES.flatMap(pattern => findRanges(text, pattern)),
    ...findWordedAddresses(text),
    ...findUsernames(normalized, CUES),
  ];
}
