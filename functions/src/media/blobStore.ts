/** Private storage for uploaded files. A key holds only letters and digits. */
export interface BlobStore {
  putBlob(key: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Also succeeds if `key` does not exist. */
  deleteBlob(key: string): Promise<void>;
  /** Returns a URL that answers GET, with or without a Range header, for `lifetimeSeconds`. */
  createSignedUrl(key: string, lifetimeSeconds: number): Promise<string>;
}
