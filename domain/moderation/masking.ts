import {findContactDetails, type ContactDetail} from '../contactDetails';
import type {Content} from './types';

/** Plain text, or the kind of the contact detail that was removed at this position. */
export type TextSegment = string | {maskedKind: ContactDetail['kind']};

export interface MaskedContent extends Omit<Content, 'text'> {
  segments: TextSegment[];
}

export function toMaskedSegments(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const {kind, start, end} of findContactDetails(text)) {
    segments.push(text.slice(offset, start), {maskedKind: kind});
    offset = end;
  }
  return [...segments, text.slice(offset)].filter(segment => segment !== '');
}

export function maskContent({text, ...fields}: Content): MaskedContent {
  return {...fields, segments: toMaskedSegments(text)};
}

export function isSameContent(
  first?: MaskedContent | null,
  second?: MaskedContent | null,
): boolean {
  return (
    first?.media?.url === second?.media?.url &&
    JSON.stringify(first?.segments) === JSON.stringify(second?.segments)
  );
}
