import {readAscii, readUint} from './bytes';
import type {FileFormat} from './formats';
import type {ByteSource} from './types';

const CHUNK_LENGTH = 16 * 1024;
const JPEG_START_OF_SCAN = 0xffda;

/** Searches backwards from the end of the file, where a complete image has its end marker. */
async function hasMarkerAfter(
  {byteCount, readBytes}: ByteSource,
  marker: string,
  start: number,
): Promise<boolean> {
  for (let end = byteCount; end > start; end -= CHUNK_LENGTH) {
    const chunk = await readBytes(
      Math.max(start, end - CHUNK_LENGTH),
      CHUNK_LENGTH + marker.length,
    );
    if (readAscii(chunk, 0, chunk.length).includes(marker)) {
      return true;
    }
  }
  return false;
}

/** Skips the header segments, whose thumbnail has an end marker of its own. */
async function findJpegScan({
  byteCount,
  readBytes,
}: ByteSource): Promise<number> {
  let position = 2;
  while (position < byteCount) {
    const header = await readBytes(position, 4);
    if (header[0] !== 0xff || readUint(header, 0, 2) === JPEG_START_OF_SCAN) {
      break;
    }
    position += header[1] === 0xff ? 1 : 2 + readUint(header, 2, 2);
  }
  return position;
}

/** A device's decoder fills the missing part of a truncated JPEG or PNG instead of failing. */
export async function isTruncatedImage(
  source: ByteSource,
  format: FileFormat | undefined,
): Promise<boolean> {
  if (format === 'JPEG') {
    return !(await hasMarkerAfter(
      source,
      '\xff\xd9',
      await findJpegScan(source),
    ));
  }
  return format === 'PNG' && !(await hasMarkerAfter(source, 'IEND', 0));
}
