import {Refusal} from '../refusal';
import {readAscii} from './bytes';
import type {MediaKind} from './types';

export const SIGNATURE_LENGTH = 16;

/** The first match wins, so specific `ftyp` brands precede MP4. */
const SIGNATURES = [
  {format: 'JPEG', offset: 0, prefixes: ['\xff\xd8\xff']},
  {format: 'PNG', offset: 0, prefixes: ['\x89PNG']},
  {format: 'GIF', offset: 0, prefixes: ['GIF8']},
  {format: 'TIFF', offset: 0, prefixes: ['II*\0', 'MM\0*']},
  {format: 'PDF', offset: 0, prefixes: ['%PDF-']},
  {format: 'SVG', offset: 0, prefixes: ['<svg']},
  {format: 'WebM', offset: 0, prefixes: ['\x1a\x45\xdf\xa3']},
  {format: 'WebP', offset: 8, prefixes: ['WEBP']},
  {format: 'AVI', offset: 8, prefixes: ['AVI ']},
  {format: 'AVIF', offset: 4, prefixes: ['ftypavi']},
  {
    format: 'HEIC',
    offset: 4,
    prefixes: ['ftyphei', 'ftyphev', 'ftypmif1', 'ftypmsf1'],
  },
  {format: '3GP', offset: 4, prefixes: ['ftyp3g']},
  {format: 'MOV', offset: 4, prefixes: ['ftypqt']},
  {format: 'MP4', offset: 4, prefixes: ['ftyp']},
  {format: 'BMP', offset: 0, prefixes: ['BM']},
] as const;

export type FileFormat = (typeof SIGNATURES)[number]['format'];

const ACCEPTED_FORMATS: Record<MediaKind, FileFormat[]> = {
  photo: ['JPEG', 'PNG', 'WebP'],
  video: ['MP4', 'MOV'],
  document: ['PDF', 'JPEG', 'PNG', 'WebP'],
};

const REFUSAL_CODES = {
  photo: 'photoFormatUnsupported',
  video: 'clipFormatUnsupported',
  document: 'documentFormatUnsupported',
} as const;

/** Identifies a file by its first `SIGNATURE_LENGTH` bytes. */
export function detectFormat(bytes: Uint8Array): FileFormat | undefined {
  const header = readAscii(bytes, 0, SIGNATURE_LENGTH);
  return SIGNATURES.find(({offset, prefixes}) =>
    prefixes.some(prefix => header.startsWith(prefix, offset)),
  )?.format;
}

/** Returns the format of `bytes`, or throws a Refusal that names it if `kind` does not accept it. */
export function requireFormat(bytes: Uint8Array, kind: MediaKind): FileFormat {
  const format = detectFormat(bytes);
  if (!format) {
    throw new Refusal('fileFormatUnknown', {
      formats: ACCEPTED_FORMATS[kind].join(', '),
    });
  }
  if (!ACCEPTED_FORMATS[kind].includes(format)) {
    throw new Refusal(REFUSAL_CODES[kind], {fileFormat: format});
  }
  return format;
}
