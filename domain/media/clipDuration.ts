import {readUint} from './bytes';
import {findBoxes, readTopLevelBoxes} from './mp4Boxes';
import type {ByteSource} from './types';

/** Flags of the optional fields in `tfhd` and `trun` boxes. */
const TFHD = {
  baseDataOffset: 0x1,
  sampleDescriptionIndex: 0x2,
  defaultDuration: 0x8,
};
const TRUN = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  timeOffset: 0x800,
};

function hasFlag(box: Uint8Array, flag: number): boolean {
  return Math.floor(readUint(box, 1, 3) / flag) % 2 === 1;
}

function countFlags(box: Uint8Array, ...flags: number[]): number {
  return flags.filter(flag => hasFlag(box, flag)).length;
}

/** Version 1 of `mvhd`, `tkhd` and `mdhd` has 64-bit times, and version 0 has 32-bit times. */
function getTimeLength(header: Uint8Array): number {
  return header[0] === 1 ? 8 : 4;
}

/** Returns the field after the two timestamps: the track id in `tkhd`, and otherwise the timescale. */
function readFirstField(header: Uint8Array | undefined): number {
  return header ? readUint(header, 4 + 2 * getTimeLength(header), 4) : NaN;
}

function readHeaderSeconds(movie: Uint8Array): number {
  const [header] = findBoxes(movie, 'mvhd');
  if (!header) {
    return NaN;
  }
  const timeLength = getTimeLength(header);
  return (
    readUint(header, 8 + 2 * timeLength, timeLength) / readFirstField(header)
  );
}

function sumRunTicks(run: Uint8Array, defaultTicks: number): number {
  if (!hasFlag(run, TRUN.duration)) {
    return readUint(run, 4, 4) * defaultTicks;
  }
  const start = 8 + 4 * countFlags(run, TRUN.dataOffset, TRUN.firstSampleFlags);
  const stride =
    4 * countFlags(run, TRUN.duration, TRUN.size, TRUN.flags, TRUN.timeOffset);
  let ticks = 0;
  for (let position = start; position < run.length; position += stride) {
    ticks += readUint(run, position, 4);
  }
  return ticks;
}

function readDefaultTicks(
  header: Uint8Array,
  trackDefaultTicks: number,
): number {
  const position =
    8 +
    8 * countFlags(header, TFHD.baseDataOffset) +
    4 * countFlags(header, TFHD.sampleDescriptionIndex);
  return hasFlag(header, TFHD.defaultDuration)
    ? readUint(header, position, 4)
    : trackDefaultTicks;
}

/** Sums the samples that precede the first fragment. */
function sumSampleTableTicks(track: Uint8Array): number {
  let ticks = 0;
  for (const table of findBoxes(track, 'mdia', 'minf', 'stbl', 'stts')) {
    for (let position = 8; position < table.length; position += 8) {
      ticks += readUint(table, position, 4) * readUint(table, position + 4, 4);
    }
  }
  return ticks;
}

function sumTrackSeconds(
  movie: Uint8Array,
  track: Uint8Array,
  fragments: Uint8Array[],
): number {
  const trackId = readFirstField(findBoxes(track, 'tkhd')[0]);
  const isOfTrack = (box: Uint8Array): boolean =>
    readUint(box, 4, 4) === trackId;
  const defaults = findBoxes(movie, 'mvex', 'trex').find(isOfTrack);
  const trackDefaultTicks = defaults ? readUint(defaults, 12, 4) : 0;
  let ticks = sumSampleTableTicks(track);
  for (const trackFragment of fragments.flatMap(fragment =>
    findBoxes(fragment, 'traf'),
  )) {
    const header = findBoxes(trackFragment, 'tfhd').find(isOfTrack);
    if (header) {
      for (const run of findBoxes(trackFragment, 'trun')) {
        ticks += sumRunTicks(run, readDefaultTicks(header, trackDefaultTicks));
      }
    }
  }
  return ticks / readFirstField(findBoxes(track, 'mdia', 'mdhd')[0]);
}

/**
 * Returns an MP4 or MOV file's length in fractional seconds, or NaN if it has none.
 * The app needs it because Android's picker truncates the length to whole seconds.
 */
export async function readClipSeconds(source: ByteSource): Promise<number> {
  const boxes = await readTopLevelBoxes(source);
  const readPayloads = (type: string): Promise<Uint8Array[]> =>
    Promise.all(
      boxes
        .filter(box => box.type === type)
        .map(({start, end}) => source.readBytes(start, end - start)),
    );
  const [movie = new Uint8Array()] = await readPayloads('moov');
  const fragments = await readPayloads('moof');
  // The header of a fragmented file does not cover its fragments.
  return fragments.length === 0
    ? readHeaderSeconds(movie)
    : Math.max(
        0,
        ...findBoxes(movie, 'trak').map(track =>
          sumTrackSeconds(movie, track, fragments),
        ),
      );
}
