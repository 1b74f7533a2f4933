/** Returns `text` without case, diacritics or repeated whitespace, for comparison. */
export function searchKey(text: string): string {
  return sanitizeLine(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/ı/g, 'i'),
  );
}

// Control, zero-width and bidirectional characters. U+200D stays: emoji need it.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// A surrogate pair, or a lone surrogate, which has no UTF-8 form.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Normalises typed or pasted text and keeps its line breaks. */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROGATES, match => (match.length === 2 ? match : ''))
    .normalize('NFC')
    .trim();
}

/** Normalises typed or pasted text to one line with single spaces. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

/** Returns the upper-case first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = sanitizeLine(name)
    .split(' ')
    .map(word => Array.from(word)[0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').replace(/i/g, 'İ').toUpperCase();
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
