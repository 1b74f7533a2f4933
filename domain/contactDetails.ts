import {findPhoneNumbersInText} from 'libphonenumber-js';

export interface ContactDetail {
  kind: 'phone' | 'email' | 'handle';
  start: number;
  end: number;
}

const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]{1,63}\.[a-z]{2,}/gi;
const HANDLE_PATTERN = /\B@[\w.]{3,30}/g;

function findMatches(
  text: string,
  pattern: RegExp,
  kind: ContactDetail['kind'],
): ContactDetail[] {
  return [...text.matchAll(pattern)].map(match => ({
    kind,
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns the ranges of `text` that hold a phone number, e-mail address or social handle. */
export function findContactDetails(text: string): ContactDetail[] {
  const phones = findPhoneNumbersInText(text, 'TR').map(
    ({startsAt, endsAt}): ContactDetail => ({
      kind: 'phone',
      start: startsAt,
      end: endsAt,
    }),
  );
  return [
    ...phones,
    ...findMatches(text, EMAIL_PATTERN, 'email'),
    ...findMatches(text, HANDLE_PATTERN, 'handle'),
  ];
}

const MASK = '•••';

/** Replaces each contact detail of `kinds`, by default of every kind, with a fixed mask. */
export function maskContactDetails(
  text: string,
  kinds?: readonly ContactDetail['kind'][],
): string {
  const details = findContactDetails(text)
    .filter(({kind}) => kinds?.includes(kind) ?? true)
    .sort((first, second) => first.start - second.start);
  let maskedText = '';
  let offset = 0;
  for (const {start, end} of details) {
    maskedText += text.slice(offset, start) + MASK;
    offset = end;
  }
  return maskedText + text.slice(offset);
}
