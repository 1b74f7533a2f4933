import type {Input} from 'mediabunny';
import {
  MAX_CLIP_SECONDS,
  requireClipDuration,
} from '../../../domain/media/limits';
import {readTopLevelBoxes} from '../../../domain/media/mp4Boxes';
import {Refusal} from '../../../domain/refusal';
import type {PreparedUpload} from './preparedUpload';

/** A clip that was trimmed without re-encoding keeps unplayed frames back to the previous key frame. */
const MAX_PRE_ROLL_SECONDS = 5;

/** A shorter pre-roll can be an encoder's delay, and is kept. */
const MIN_PRE_ROLL_SECONDS = 0.2;

/** The most played time that is dropped in order to remove a pre-roll. */
const MAX_DROPPED_SECONDS = 2;

async function openClip(bytes: Buffer): Promise<Input> {
  // Loaded on demand, which keeps it out of the other functions' cold starts.
  const mediabunny = await import('mediabunny');
  return new mediabunny.Input({
    source: new mediabunny.BufferSource(bytes),
    formats: [mediabunny.MP4, mediabunny.QTFF],
  });
}

/** Measures the packets' timestamps, because the duration in the header can be false. */
async function measureDuration(input: Input): Promise<number> {
  const startSeconds = Math.max(0, await input.getFirstTimestamp());
  return (await input.computeDuration()) - startSeconds;
}

/** Returns the time of the first played key frame if starting there removes a pre-roll, and otherwise null. */
async function findPreRollCut(input: Input): Promise<number | null> {
  const {EncodedPacketSink} = await import('mediabunny');
  const track = await input.getPrimaryVideoTrack();
  if (!track || (await track.getFirstTimestamp()) > -MIN_PRE_ROLL_SECONDS) {
    return null;
  }
  const maxSeconds = Math.min(
    MAX_DROPPED_SECONDS,
    (await track.computeDuration()) / 2,
  );
  const sink = new EncodedPacketSink(track);
  let keyPacket = await sink.getKeyPacket(0);
  if (keyPacket && keyPacket.timestamp < 0) {
    keyPacket = await sink.getNextKeyPacket(keyPacket);
  }
  return keyPacket && keyPacket.timestamp <= maxSeconds
    ? keyPacket.timestamp
    : null;
}

/** Copies the primary video and audio packets into a new MP4 without tags or other tracks. */
async function remuxClip(input: Input): Promise<Buffer> {
  const {BufferTarget, Conversion, Mp4OutputFormat, Output} =
    await import('mediabunny');
  const target = new BufferTarget();
  const startSeconds = await findPreRollCut(input);
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({fastStart: 'in-memory'}),
      target,
    }),
    tracks: 'primary',
    copy: {mode: 'forced'},
    trim: startSeconds === null ? undefined : {start: startSeconds},
    tags: {},
    showWarnings: false,
  });
  await conversion.execute();
  if (!target.buffer) {
    throw new Refusal('fileDamaged');
  }
  return Buffer.from(target.buffer);
}

export async function prepareClip(
  sourceBytes: Buffer,
): Promise<PreparedUpload> {
  // mediabunny reads a truncated file as a shorter clip. The box structure reveals it.
  await readTopLevelBoxes({
    byteCount: sourceBytes.length,
    readBytes: async (position, length) =>
      sourceBytes.subarray(position, position + length),
  });
  const source = await openClip(sourceBytes);
  requireClipDuration(await measureDuration(source));
  const bytes = await remuxClip(source);
  const result = await openClip(bytes);
  const videoTrack = await result.getPrimaryVideoTrack();
  if (!videoTrack) {
    throw new Refusal('fileDamaged');
  }
  if ((await result.getFirstTimestamp()) < -MAX_PRE_ROLL_SECONDS) {
    throw new Refusal('clipTooLong', {maxSeconds: MAX_CLIP_SECONDS});
  }
  return {
    bytes,
    contentType: 'video/mp4',
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationSec: requireClipDuration(await measureDuration(result)),
  };
}
