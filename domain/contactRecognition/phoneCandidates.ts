import {findDigitGroups, type DigitGroup} from './digitGroups';
import {findRanges, type TextRange} from './normalization';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MAX_SEPARATOR_LENGTH = 40;
const CONTEXT_LENGTH = 40;

const NUMERIC_EXPRESSION = /\d+(?:[.,:/+-]\d+)*/g;
const TIME = '(?:[01]?\\d|2[0-4])[.:][0-5]\\d';
const YEAR = '(?:19|20)\\d\\d';
const DATE = `[0-3]?\\d[./-][01]?\\d[./-](?:${YEAR}|\\d\\d)`;

/** Numeric expressions that have a meaning of their own. */
const NOTATIONS = Object.values({
  times: `${TIME}(?:[-/,]${TIME})*`,
  dates: `${DATE}(?:-${DATE})?|${YEAR}-\\d\\d-\\d\\d`,
  seasons: `${YEAR}(?:[-/](?:${YEAR}|\\d\\d))+`,
  scoreOrFormation: '\\d(?:[-:]\\d){1,4}',
  addedTime: '\\d{2,3}\\+\\d',
  amount: '[1-9]\\d{0,2}(?:[.,]\\d{3})+|\\d{1,2}[.,]\\d{1,2}',
});
const NOTATION = new RegExp(`^(?:${NOTATIONS.join('|')})$`);

/** Punctuation, an emoji or the name of a separator. */
const RUN_SEPARATOR =
  /^[^a-z0-9+]{0,5}$|^ ?(?:x|tire|nokta|bosluk|dash|dot|space) ?$/;

/** Consecutive digit groups that have as many digits as a phone number can. */
export interface PhoneCandidate extends TextRange {
  groups: DigitGroup[];
  digits: string;
  /** Words stand between some of the groups. */
  isInterrupted: boolean;
  /** No other number adjoins the candidate. */
  isIsolated: boolean;
  /** A group after the first belongs to a time, date, score or amount. */
  hasNotation: boolean;
  textBefore: string;
  textAfter: string;
}

interface AnnotatedGroup extends DigitGroup {
  isNotation: boolean;
  /** The text since the previous group. */
  separator: string;
  adjoinsPrevious: boolean;
}

function annotateGroups(text: string): AnnotatedGroup[] {
  const notationMask = new Uint8Array(text.length);
  for (const {value, start, end} of findRanges(text, NUMERIC_EXPRESSION)) {
    notationMask.fill(NOTATION.test(value) ? 1 : 0, start, end);
  }
  return findDigitGroups(text).map((group, index, groups) => {
    const separator = text.slice(groups[index - 1]?.end, group.start);
    return {
      ...group,
      separator,
      isNotation: notationMask[group.start] === 1,
      adjoinsPrevious: index > 0 && RUN_SEPARATOR.test(separator),
    };
  });
}

/** A notation or a change of spelling also separates: "o", "on" and "bir" are everyday words. */
function isBoundary(
  left: AnnotatedGroup | undefined,
  right: AnnotatedGroup | undefined,
): boolean {
  return (
    !left ||
    !right?.adjoinsPrevious ||
    left.isNotation !== right.isNotation ||
    left.isSpelled !== right.isSpelled
  );
}

/** Returns the candidates of normalised `text` by start, and the longer first. None starts in a notation. */
export function listPhoneCandidates(text: string): PhoneCandidate[] {
  const allGroups = annotateGroups(text);
  return allGroups.flatMap((first, firstIndex) => {
    const candidates: PhoneCandidate[] = [];
    const groups: AnnotatedGroup[] = [];
    let digits = '';
    for (const last of first.isNotation
      ? []
      : allGroups.slice(firstIndex, firstIndex + MAX_DIGIT_COUNT)) {
      groups.push(last);
      digits += last.digits;
      if (
        digits.length > MAX_DIGIT_COUNT ||
        (last !== first && last.separator.length > MAX_SEPARATOR_LENGTH)
      ) {
        break;
      }
      if (digits.length >= MIN_DIGIT_COUNT) {
        candidates.unshift({
          start: first.start,
          end: last.end,
          groups: [...groups],
          digits,
          isInterrupted: groups.some(
            group => group !== first && !group.adjoinsPrevious,
          ),
          isIsolated:
            isBoundary(allGroups[firstIndex - 1], first) &&
            isBoundary(last, allGroups[firstIndex + groups.length]),
          hasNotation: groups.some(({isNotation}) => isNotation),
          textBefore: text.slice(
            Math.max(0, first.start - CONTEXT_LENGTH),
            first.start,
          ),
          textAfter: text.slice(last.end, last.end + CONTEXT_LENGTH),
        });
      }
    }
    return candidates;
  });
}
