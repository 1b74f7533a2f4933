import {findRanges, type TextMatch, type TextRange} from './normalization';

/** Digits that are written or spoken as one number, such as "532" or "bes yuz otuz iki". */
export interface DigitGroup extends TextRange {
  digits: string;
  isSpelled: boolean;
}

function mapWordsToValues(
  words: string,
  firstValue: number,
  step: number,
): [string, number][] {
  return words
    .split(' ')
    .map((word, index) => [word, firstValue + index * step]);
}

const HUNDRED = 100;

const NUMBER_WORDS = new Map([
  ...mapWordsToValues('sifir bir iki uc dort bes alti yedi sekiz dokuz', 0, 1),
  ...mapWordsToValues(
    'on yirmi otuz kirk elli altmis yetmis seksen doksan yuz',
    10,
    10,
  ),
  ...mapWordsToValues(
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    0,
    1,
  ),
  ...mapWordsToValues(
    'twenty thirty forty fifty sixty seventy eighty ninety hundred',
    20,
    10,
  ),
  ['atmis', 60],
  ['oh', 0],
]);

const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['cift', 2],
  ['triple', 3],
]);

/** Longest first, so that "sixteen" is not read as "six". */
const NUMBER_WORD = new RegExp(
  [...NUMBER_WORDS.keys()]
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Digits mixed with the letters that pass for 0 and 1, or a word. */
const TOKEN =
  /[oil]{0,4}\d(?:[oil]{0,4}\d)*(?:[oil]{1,4}\b)?|\bo{1,4}\b|[a-z]+/g;

interface NumberWord extends TextRange {
  value: number;
}

/** Splits "besyuzotuz" into its number words. Returns none unless they make up all of `token`. */
function parseNumberWords(token: TextMatch): NumberWord[] {
  const parts = findRanges(token.value, NUMBER_WORD);
  return parts.map(({value}) => value).join('') === token.value
    ? parts.map(({value, start, end}) => ({
        value: NUMBER_WORDS.get(value) ?? 0,
        start: token.start + start,
        end: token.start + end,
      }))
    : [];
}

/** Returns the number that `total` followed by `value` names, or null if `value` starts another. */
function combineValues(total: number, value: number): number | null {
  if (value === HUNDRED) {
    return total >= 1 && total <= 9 ? total * HUNDRED : null;
  }
  const fillsHundred = total >= HUNDRED && total % HUNDRED === 0;
  const fillsTen = total >= 10 && total % 10 === 0 && value <= 9;
  return value > 0 && (fillsHundred || fillsTen) ? total + value : null;
}

function appendNumberWord(
  groups: DigitGroup[],
  text: string,
  {value, start, end}: NumberWord,
): void {
  const previous = groups.at(-1);
  const isContinuation =
    previous?.isSpelled && /^[ -]?$/.test(text.slice(previous.end, start));
  const total = isContinuation
    ? combineValues(Number(previous.digits), value)
    : null;
  if (previous && total !== null) {
    previous.digits = String(total);
    previous.end = end;
  } else {
    groups.push({digits: String(value), isSpelled: true, start, end});
  }
}

/** Returns the numbers of normalised `text`, whether in digits, look-alike letters, Turkish or English. */
export function findDigitGroups(text: string): DigitGroup[] {
  const groups: DigitGroup[] = [];
  const tokens = findRanges(text, TOKEN);
  tokens.forEach((token, index) => {
    const {value, start, end} = token;
    if (/\d|^o+$/.test(value)) {
      groups.push({
        digits: value.replace(/o/g, '0').replace(/[il]/g, '1'),
        isSpelled: false,
        start,
        end,
      });
    } else {
      parseNumberWords(token).forEach(word =>
        appendNumberWord(groups, text, word),
      );
    }

    const group = groups.at(-1);
    const previousToken = tokens[index - 1];
    const repeatCount = previousToken && REPEAT_COUNTS.get(previousToken.value);
    if (repeatCount && group?.start === start && group.digits.length === 1) {
      group.digits = group.digits.repeat(repeatCount);
      group.start = previousToken.start;
    }
  });
  return groups;
}
