import type {MediaKind} from '../../domain/media/types';
import {createUpload} from '../../functions/src/media/uploads';
import type {LocalServer, LocalUser} from '../server/localServer';

/** Stores `bytes` as an unused upload of `user`, and returns its URL. */
export async function storeUpload(
  server: LocalServer,
  user: LocalUser,
  bytes: Buffer,
  kind: MediaKind,
): Promise<string> {
  const {url} = await createUpload(server.createContext(), {
    ownerId: user.id,
    kind,
    bytes,
  });
  return url;
}

/** Renders `svgText` and stores the image with `storeUpload`. */
export async function storeDrawing(
  server: LocalServer,
  user: LocalUser,
  svgText: string,
  kind: 'photo' | 'document' = 'photo',
): Promise<string> {
  const {default: sharp} = await import('sharp');
  return storeUpload(
    server,
    user,
    await sharp(Buffer.from(svgText)).png().toBuffer(),
    kind,
  );
}
