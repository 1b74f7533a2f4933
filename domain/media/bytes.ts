export function readAscii(
  bytes: Uint8Array,
  start: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Reads a big-endian unsigned integer of `length` bytes. */
export function readUint(
  bytes: Uint8Array,
  start: number,
  length: number,
): number {
  return bytes
    .subarray(start, start + length)
    .reduce((value, byte) => value * 256 + byte, 0);
}
