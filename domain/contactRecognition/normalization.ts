export interface TextRange {
  start: number;
  end: number;
}

export interface NormalizedText {
  source: string;
  /** Lower-case ASCII with single spaces. */
  text: string;
  /** For each character of `text`, its range in `source`. */
  sourceRanges: TextRange[];
}

/** Stands for any character without an ASCII equivalent, such as an emoji. */
const SYMBOL = '*';

/** Combining marks, zero-width and bidirectional characters, the keycap and variation selectors. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\ufe00-\ufe0f\ufeff]/g;

/** Look-alikes that NFKD keeps, and their replacements at the same index. */
const LOOKALIKE_TABLE: [string, string][] = [
  ['ıəаеорсхукмтіѕοαικν', 'ieaeopcxykmtisoaikv'],
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
  ['⓿❶❷❸❹❺❻❼❽❾', '0123456789'],
  ['➊➋➌➍➎➏➐➑➒', '123456789'],
  ['‐–—−➖➕·•。‘’→➡👉₺€£', "-----+...''>>>$$$"],
];

const LOOKALIKES = new Map(
  LOOKALIKE_TABLE.flatMap(([characters, replacements]) =>
    Array.from(
      characters,
      (character, index) => [character, replacements.charAt(index)] as const,
    ),
  ),
);

function foldCharacter(character: string): string {
  if (/\s/.test(character) && character !== '\ufeff') {
    return ' ';
  }
  if (character <= '~') {
    return character.toLowerCase();
  }
  const decomposed = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');
  return Array.from(decomposed, part =>
    part <= '~' ? part : (LOOKALIKES.get(part) ?? SYMBOL),
  ).join('');
}

/** Removes case, diacritics, styled letters, emoji digits, invisible characters and repeated whitespace. */
export function normalizeText(source: string): NormalizedText {
  const characters: string[] = [];
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const sourceCharacter of source) {
    const end = start + sourceCharacter.length;
    const folded = foldCharacter(sourceCharacter);
    const previousRange = sourceRanges.at(-1);
    if (folded === '' && previousRange) {
      previousRange.end = end;
    }
    for (const character of folded) {
      if (character !== ' ' || characters.at(-1) !== ' ') {
        characters.push(character);
        sourceRanges.push({start, end});
      }
    }
    start = end;
  }
  return {source, text: characters.join(''), sourceRanges};
}

/** Four or more single characters with the same separator between them. */
const SPACED_CHARACTERS =
  /\b[a-z]([ .*-])(?:[a-z0-9@._]\1){2,80}[a-z0-9](?![a-z0-9_])/g;

/** Turns "i n s t a" and "i.n.s.t.a" into "insta". */
export function joinSpacedCharacters({
  source,
  text,
  sourceRanges,
}: NormalizedText): NormalizedText {
  const separatorIndexes = new Set<number>();
  for (const {start, end} of findRanges(text, SPACED_CHARACTERS)) {
    for (let index = start + 1; index < end; index += 2) {
      separatorIndexes.add(index);
    }
  }
  const isKept = (_item: unknown, index: number): boolean =>
    !separatorIndexes.has(index);
  return {
    source,
    text: text.split('').filter(isKept).join(''),
    sourceRanges: sourceRanges.filter(isKept),
  };
}

export function toSourceRange(
  {sourceRanges}: NormalizedText,
  {start, end}: TextRange,
): TextRange {
  return {
    start: sourceRanges[start]?.start ?? 0,
    end: sourceRanges[end - 1]?.end ?? 0,
  };
}

export interface TextMatch extends TextRange {
  value: string;
}

/** Returns every match of the global `pattern`. */
export function findRanges(text: string, pattern: RegExp): TextMatch[] {
  return Array.from(text.matchAll(pattern), ({0: value, index}) => ({
    value,
    start: index,
    end: index + value.length,
  }));
}
