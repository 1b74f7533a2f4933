import {Refusal} from '../refusal';
import {readAscii, readUint} from './bytes';
import type {ByteSource} from './types';

/** A box of an MP4 or MOV file (ISO/IEC 14496-12). `start` and `end` bound its payload. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

const HEADER_LENGTH = 8;
const LARGE_HEADER_LENGTH = 16;
const MAX_TOP_LEVEL_BOXES = 10_000;
const REQUIRED_BOX_TYPES = ['ftyp', 'moov', 'moof', 'mdat'];

/** A size of 1 means that a 64-bit size follows. A size of 0 extends the box to `containerEnd`. */
function parseHeader(
  header: Uint8Array,
  position: number,
  containerEnd: number,
): Box {
  const isLarge = readUint(header, 0, 4) === 1;
  const size = isLarge ? readUint(header, 8, 8) : readUint(header, 0, 4);
  return {
    type: readAscii(header, 4, 4),
    start: position + (isLarge ? LARGE_HEADER_LENGTH : HEADER_LENGTH),
    end: size === 0 ? containerEnd : position + size,
  };
}

function isComplete({start, end}: Box, containerEnd: number): boolean {
  return start <= end && end <= containerEnd;
}

/** Throws `fileDamaged` for a truncated file. Ignores a vendor's trailer after the last box. */
export async function readTopLevelBoxes({
  byteCount,
  readBytes,
}: ByteSource): Promise<Box[]> {
  const boxes: Box[] = [];
  let position = 0;
  while (position + HEADER_LENGTH <= byteCount) {
    const box = parseHeader(
      await readBytes(position, LARGE_HEADER_LENGTH),
      position,
      byteCount,
    );
    if (!isComplete(box, byteCount) && !REQUIRED_BOX_TYPES.includes(box.type)) {
      break;
    }
    if (!isComplete(box, byteCount) || boxes.length === MAX_TOP_LEVEL_BOXES) {
      throw new Refusal('fileDamaged');
    }
    boxes.push(box);
    position = box.end;
  }
  const types = boxes.map(({type}) => type);
  if (!types.includes('moov') || !types.includes('mdat')) {
    throw new Refusal('fileDamaged');
  }
  return boxes;
}

/** Returns the payloads of the boxes at the nested `path` inside the payload `container`. */
export function findBoxes(
  container: Uint8Array,
  ...path: string[]
): Uint8Array[] {
  const [type, ...remainingPath] = path;
  if (type === undefined) {
    return [container];
  }
  const payloads: Uint8Array[] = [];
  let position = 0;
  while (position + HEADER_LENGTH <= container.length) {
    const box = parseHeader(
      container.subarray(position),
      position,
      container.length,
    );
    if (!isComplete(box, container.length)) {
      throw new Refusal('fileDamaged');
    }
    if (box.type === type) {
      payloads.push(
        ...findBoxes(container.subarray(box.start, box.end), ...remainingPath),
      );
    }
    position = box.end;
  }
  return payloads;
}
