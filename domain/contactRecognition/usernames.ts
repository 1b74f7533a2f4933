import {
  findRanges,
  toSourceRange,
  type NormalizedText,
  type TextMatch,
  type TextRange,
} from './normalization';

/** The words that announce a username. Each pattern tests one whole word. */
export interface UsernameCues {
  /** Names a service, with any suffix. */
  service: RegExp;
  /** Names the writer's own account, such as "instam". */
  ownAccount: RegExp;
  /** Has other meanings too, so it counts only beside a word that is shaped like a username. */
  ambiguous: RegExp;
}

interface Word extends TextMatch {
  /** A word that was typed with Turkish letters is no username. */
  hasTurkishLetters: boolean;
  /** The text up to the next word. */
  separator: string;
}

const MAX_CUE_DISTANCE = 8;
const MAX_DOTTED_CUE_DISTANCE = 4;

const WORD = /[a-z0-9_]+(?:\.[a-z0-9_]+)*(?:'[a-z]{1,6})?/g;
const FILE_OR_SITE =
  /\.(?:mp[34]|mov|jpe?g|png|gif|pdf|docx?|xlsx?|com|net|org|tr|uk|tv)$/;
const PRODUCT_OR_NOTATION =
  /^(?:fifa|eafc|pes|euro|iphone|top|saat|saha|sezon|grup|lig|under|formula)\d{1,4}(?:\.\d\d)?(?:[a-z]{1,3})?$/;

const OWNERSHIP_WORD =
  /^(?:my|adim|adi|ismim|hesabim|hesabi|hesap|adresim|nickim|nick|profilim|username|handle|name|id)$/;
const INVITATION_WORD =
  /^(?:ekle\w*|bul|yaz|yazin|yazsana|arat\w*|ulas\w*|takip|add|follow|find|search|dm|hmu)$/;
const CONNECTING_WORD =
  /^(?:kullanici|benim|beni|bana|ben|et|su|bu|[dt][ae]n?|ordan|oradan|diye|olarak|is|its|im|me|on|at|as|user)$/;

/** Says something about an account instead of naming it: a state, a time, a form of address or an inflected word. */
const ORDINARY_WORD =
  /^(?:kapali|gizli|bozuk|dolu|aktif|degil|zaten|artik|simdi|sonra|yarin|aksam\w*|bugun|lutfen|kanka\w*|kardes\w*|hocam|tamam|hayir|olmaz|yasak|falan|filan|private|public|broken|later|tonight|tomorrow|today|please|instead|again|empty|about|really|always|never)$|(?:yor?|yor?(?:um|uz|sun|lar)|[dt][iu][mk]?|m[iu]s|m[ae]z|[ae]c[ae]k|[ae]l[iu]m|[iu]r[iu][mz]|s[ae]n|[iu]nd[ae]n?|ed|ing|ly)$/;

function listWords(normalized: NormalizedText): Word[] {
  return findRanges(normalized.text, WORD).map((word, index, words) => {
    const {start, end} = toSourceRange(normalized, word);
    return {
      ...word,
      value: word.value.replace("'", ''),
      hasTurkishLetters: /[çğıöşüÇĞÖŞÜ]/.test(
        normalized.source.slice(start, end),
      ),
      separator: normalized.text.slice(word.end, words[index + 1]?.start),
    };
  });
}

/** Whether `value` has an underscore, a digit or a dot where an ordinary word has none. */
export function hasUsernameShape(value: string): boolean {
  if (
    value.length < 4 ||
    value.length > 40 ||
    FILE_OR_SITE.test(value) ||
    PRODUCT_OR_NOTATION.test(value)
  ) {
    return false;
  }
  return value.includes('_')
    ? /[a-z]{2}/.test(value)
    : /^[a-z]/.test(value) && /[a-z]{3}/.test(value) && /[\d.]/.test(value);
}

/** A dot alone can also be a full stop without its space, so it must stand nearer to the cue. */
function isUsernameAtDistance(
  {value, hasTurkishLetters}: Word,
  distance: number,
): boolean {
  return (
    hasUsernameShape(value) &&
    (/[\d_]/.test(value) ||
      (!hasTurkishLetters &&
        distance <= MAX_DOTTED_CUE_DISTANCE &&
        !ORDINARY_WORD.test(value)))
  );
}

function findShapedUsernames(words: Word[], cueIndex: number): Word[] {
  const firstIndex = Math.max(0, cueIndex - MAX_CUE_DISTANCE);
  return words
    .slice(firstIndex, cueIndex + MAX_CUE_DISTANCE + 1)
    .filter((word, offset) => {
      const distance = Math.abs(firstIndex + offset - cueIndex);
      return distance > 0 && isUsernameAtDistance(word, distance);
    });
}

function isIntroducingWord({value}: Word): boolean {
  return OWNERSHIP_WORD.test(value) || INVITATION_WORD.test(value);
}

function isPhraseWord(word: Word): boolean {
  return isIntroducingWord(word) || CONNECTING_WORD.test(word.value);
}

/** Finds a username of letters alone: it is introduced, as in "insta: x" or "my snap is x", and ends its clause. */
function findPlainUsername(
  words: Word[],
  cueIndex: number,
  {ownAccount}: UsernameCues,
): Word[] {
  const following = words.slice(cueIndex + 1, cueIndex + MAX_CUE_DISTANCE);
  const offset = following.findIndex(word => !isPhraseWord(word));
  const candidate = following[offset];
  if (
    !candidate ||
    candidate.hasTurkishLetters ||
    !/^[a-z]{5,30}$/.test(candidate.value) ||
    ORDINARY_WORD.test(candidate.value)
  ) {
    return [];
  }
  const phrase = words.slice(Math.max(0, cueIndex - 3), cueIndex + 1 + offset);
  const separator = phrase.at(-1)?.separator ?? '';
  const isIntroduced =
    /[:>=]/.test(separator) ||
    phrase.some(word => isIntroducingWord(word) || ownAccount.test(word.value));
  const nextWord = words[cueIndex + offset + 2];
  const endsClause =
    !nextWord || candidate.separator !== ' ' || isPhraseWord(nextWord);
  return isIntroduced && endsClause ? [candidate] : [];
}

/** Returns the words that `cues` announce as usernames. */
export function findUsernames(
  normalized: NormalizedText,
  cues: UsernameCues,
): TextRange[] {
  const words = listWords(normalized);
  return words.flatMap(({value}, index) => {
    if (cues.service.test(value) || cues.ownAccount.test(value)) {
      return [
        ...findShapedUsernames(words, index),
        ...findPlainUsername(words, index, cues),
      ];
    }
    return cues.ambiguous.test(value) ? findShapedUsernames(words, index) : [];
  });
}
