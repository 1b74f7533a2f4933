import {findEmailAddresses} from './contactRecognition/emailAddresses';
import {findHandles} from './contactRecognition/handles';
import {
  joinSpacedCharacters,
  normalizeText,
  toSourceRange,
  type NormalizedText,
  type TextRange,
} from './contactRecognition/normalization';
import {findPhoneNumbers} from './contactRecognition/phoneNumbers';

export interface ContactDetail {
  kind: 'phone' | 'email' | 'handle';
  start: number;
  end: number;
}

const MASK = '•••';

function toDetails(
  kind: ContactDetail['kind'],
  normalized: NormalizedText,
  ranges: TextRange[],
): ContactDetail[] {
  return ranges.map(range => ({kind, ...toSourceRange(normalized, range)}));
}

/** Joins overlapping details. A handle gives way to the other kinds, which are refused in more places. */
function mergeOverlaps(details: ContactDetail[]): ContactDetail[] {
  const merged: ContactDetail[] = [];
  for (const detail of details.sort(
    (first, second) => first.start - second.start || second.end - first.end,
  )) {
    const previous = merged.at(-1);
    if (!previous || detail.start >= previous.end) {
      merged.push(detail);
      continue;
    }
    const end = Math.max(previous.end, detail.end);
    const kind = previous.kind === 'handle' ? detail.kind : previous.kind;
    if (kind !== previous.kind && detail.start > previous.start) {
      previous.end = detail.start;
      merged.push({...detail, end});
    } else {
      Object.assign(previous, {kind, end});
    }
  }
  return merged;
}

/**
 * Returns the ranges of `text` that hold a phone number, e-mail address or social
 * handle, in order and without overlaps. Every pattern looks a bounded distance
 * ahead, so time grows linearly with `text.length`.
 */
export function findContactDetails(text: string): ContactDetail[] {
  const normalized = normalizeText(text);
  const joined = joinSpacedCharacters(normalized);
  return mergeOverlaps([
    ...toDetails('email', joined, findEmailAddresses(joined)),
    ...toDetails('phone', normalized, findPhoneNumbers(normalized.text)),
    ...toDetails('handle', joined, findHandles(joined)),
  ]);
}

/** Whether `text` holds a contact detail, or completes one that `precedingText` begins or asks for. */
export function addsContactDetails(
  precedingText: string,
  text: string,
): boolean {
  return (
    findContactDetails(text).length > 0 ||
    findContactDetails(`${precedingText} ${text}`).some(
      ({end}) => end > precedingText.length,
    )
  );
}

/** Replaces each contact detail of `kinds`, by default of every kind, with a fixed mask. */
export function maskContactDetails(
  text: string,
  kinds?: readonly ContactDetail['kind'][],
): string {
  let maskedText = '';
  let offset = 0;
  for (const {kind, start, end} of findContactDetails(text)) {
    if (!kinds || kinds.includes(kind)) {
      maskedText += text.slice(offset, start) + MASK;
      offset = end;
    }
  }
  return maskedText + text.slice(offset);
}
