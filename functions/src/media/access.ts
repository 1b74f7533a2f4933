import type {Firestore} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import type {Account} from '../../../domain/accounts/types';
import type {ParsedInput} from '../../../domain/commands';
import {canViewShare} from '../../../domain/feed/share';
import {toMediaUrl} from '../../../domain/media/urls';
import {Refusal} from '../../../domain/refusal';
import type {Viewer} from '../../../domain/visibility';
import {getAccountRef} from '../accounts/store';
import type {Context, TokenContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {getShareRef} from '../feed/store';
import {isMediaReported} from '../moderation/evidence';
import {readVisibleProfiles} from '../profiles/visibility';
import {readUpload, type Upload} from './store';

const SIGNED_URL_LIFETIME_SECONDS = 5 * 60;

/** Whether the share, profile or verification that uses the upload shows it to `viewer`. */
async function canViewUsage(
  db: Firestore,
  viewer: Viewer,
  {id, ownerId, usage}: Upload,
): Promise<boolean> {
  if (usage === null || usage.type === 'verificationDocument') {
    return viewer.id === ownerId;
  }
  const [profiles, share] = await Promise.all([
    readVisibleProfiles(db, viewer, [ownerId], {ignoresOwnBlocks: true}),
    usage.type === 'share'
      ? readDocument(db, getShareRef(db, usage.shareId))
      : undefined,
  ]);
  const owner = profiles.get(ownerId);
  if (usage.type === 'profilePhoto') {
    return owner?.photoUrl === toMediaUrl(id);
  }
  return (
    owner !== undefined && share !== undefined && canViewShare(viewer, share)
  );
}

async function canOpenUpload(
  {db, now}: Context,
  account: Account | undefined,
  upload: Upload,
): Promise<boolean> {
  const viewer = toViewer(account);
  const isModerator = viewer.isActive && account?.role === 'moderator';
  if (
    isModerator &&
    (upload.usage?.type === 'verificationDocument' ||
      (await isMediaReported(db, toMediaUrl(upload.id))))
  ) {
    return true;
  }
  const isReleased = upload.deleteAt !== null && upload.deleteAt <= now;
  return !isReleased && canViewUsage(db, viewer, upload);
}

/** Returns the store's signed URL, or null if `url` is unknown or closed to `viewerId`. */
export async function resolveMediaUrl(
  context: Context,
  viewerId: string | null,
  url: string,
): Promise<string | null> {
  const {db, media} = context;
  const [upload, account] = await Promise.all([
    readUpload(db, db, url),
    viewerId === null
      ? undefined
      : readDocument(db, getAccountRef(db, viewerId)),
  ]);
  return upload && (await canOpenUpload(context, account, upload))
    ? media.blobStore.createSignedUrl(upload.id, SIGNED_URL_LIFETIME_SECONDS)
    : null;
}

export async function getSignedMediaUrl(
  context: TokenContext,
  {url}: ParsedInput<'getSignedMediaUrl'>,
): Promise<{signedUrl: string}> {
  const signedUrl = await resolveMediaUrl(context, context.callerId, url);
  if (signedUrl === null) {
    throw new Refusal('notAvailable');
  }
  return {signedUrl};
}
