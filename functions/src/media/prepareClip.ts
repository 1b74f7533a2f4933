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

/** Copies the primary video and audio packets into a new MP4 without tags or other tracks. */
async function remuxClip(input: Input): Promise<Buffer> {
  const {BufferTarget, Conversion, Mp4OutputFormat, Output} =
    await import('mediabunny');
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({fastStart: 'in-memory'}),
      target,
    }),
    tracks: 'primary',
    copy: {mode: 'forced'},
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
  const durationSec = requireClipDuration(await measureDuration(source));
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
    durationSec,
  };
}
