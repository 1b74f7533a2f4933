/** A checked file without metadata. The measurements are null where the format has none. */
export interface PreparedUpload {
  bytes: Buffer;
  contentType: string;
  width: number | null;
  height: number | null;
  durationSec: number | null;
}
