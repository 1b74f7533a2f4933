import {generateId} from '../../dev/server/localServer';
import {storeUpload} from '../../dev/samples/media';
import {createPhoto, PDF_BYTES, readClip} from './mediaFiles';

export async function storePhoto(server, user) {
  return storeUpload(server, user, await createPhoto(), 'photo');
}

function storeClip(server, user) {
  return storeUpload(server, user, readClip('3s.mp4'), 'video');
}

export function storeDocument(server, user) {
  return storeUpload(server, user, PDF_BYTES, 'document');
}

export async function postShare(
  server,
  user,
  {kind = 'text', text = 'What a match.'} = {},
) {
  const storeMedia = {photo: storePhoto, video: storeClip, text: () => null}[
    kind
  ];
  const shareId = generateId();
  const mediaUrl = await storeMedia(server, user);
  await user.call('createShare', {shareId, kind, text, mediaUrl});
  return {shareId, mediaUrl};
}

export async function postComment(user, shareId, text = 'Well played.') {
  const commentId = generateId();
  await user.call('addComment', {commentId, shareId, text});
  return commentId;
}

/** Writes the like document as the user's app would. */
export function likeShare(server, user, shareId) {
  return server.db
    .doc(`likes/${shareId}_${user.id}`)
    .set({shareId, userId: user.id});
}
