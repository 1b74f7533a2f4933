import {t} from 'i18next';
import {MEGABYTE} from '../../domain/media/limits';

/** Returns "0:08". A clip is always shorter than a minute. */
export function formatClipDuration(seconds: number): string {
  return `0:${String(Math.round(seconds)).padStart(2, '0')}`;
}

/** Returns "11.5 MB" with the language's decimal separator. */
export function formatMegabytes(byteCount: number): string {
  const megabytes = String(Math.ceil((byteCount / MEGABYTE) * 10) / 10);
  return `${megabytes.replace('.', t('media.decimalSeparator'))} MB`;
}
