import {doc} from 'firebase/firestore';
import type {CommandInput} from '../../../domain/commands';
import {applyLike} from '../../../domain/feed/likes';
import type {ShareContent} from '../../../domain/feed/share';
import {Refusal} from '../../../domain/refusal';
import {toPairId} from '../../../domain/schemas';
import {callCommand} from '../core/commands';
import {sendOwnerWrite} from '../core/ownerWrite';
import type {PreparedFile} from '../media/prepareFile';
import {uploadFile} from '../media/upload';
import type {OutboxOperation, SendContext} from '../offline/outboxTypes';
import {addCachedComment, addCachedShare, updateCachedShare} from './cache';

export interface ShareDraft extends ShareContent {
  shareId: string;
  file: PreparedFile | null;
  /** Set once `file` is uploaded, so that a retry does not upload it again. */
  mediaUrl: string | null;
}

export type CommentDraft = CommandInput<'addComment'>;

export interface LikeChange {
  shareId: string;
  isLiked: boolean;
}

async function uploadDraftFile(
  {platform, reportProgress, savePayload, signal}: SendContext<ShareDraft>,
  draft: ShareDraft,
): Promise<string | null> {
  if (draft.file === null || draft.mediaUrl !== null) {
    return draft.mediaUrl;
  }
  const mediaUrl = await uploadFile(
    platform,
    draft.file,
    reportProgress,
    signal,
  );
  await savePayload({...draft, mediaUrl});
  if (signal.aborted) {
    await platform.media.store.remove(mediaUrl);
    throw new Refusal('uploadCancelled');
  }
  return mediaUrl;
}

export const shareOperation: OutboxOperation<ShareDraft> = {
  kind: 'share',
  async send(context, draft) {
    const {platform, queryClient, savePayload} = context;
    const {shareId, kind, text} = draft;
    const mediaUrl = await uploadDraftFile(context, draft);
    try {
      await addCachedShare(
        queryClient,
        await callCommand(platform, 'createShare', {
          shareId,
          kind,
          text,
          mediaUrl,
        }),
      );
    } catch (error) {
      // The server sweeps an upload that has waited for a day.
      const hasUploadExpired =
        draft.mediaUrl !== null &&
        error instanceof Refusal &&
        error.code === 'uploadNotFound';
      if (!hasUploadExpired) {
        throw error;
      }
      const draftWithoutUpload = {...draft, mediaUrl: null};
      await savePayload(draftWithoutUpload);
      await shareOperation.send(context, draftWithoutUpload);
    }
  },
  async releaseFiles({platform}, {file}) {
    if (file) {
      await platform.media.files.removeFile(file.name);
    }
  },
};

export const commentOperation: OutboxOperation<CommentDraft> = {
  kind: 'comment',
  async send({platform, queryClient}, draft) {
    const {item, commentCount} = await callCommand(
      platform,
      'addComment',
      draft,
    );
    await updateCachedShare(queryClient, draft.shareId, shareItem => ({
      ...shareItem,
      share: {...shareItem.share, commentCount},
    }));
    await addCachedComment(queryClient, item);
  },
};

export const likeOperation: OutboxOperation<LikeChange> = {
  kind: 'like',
  async send({platform, queryClient, userId}, {shareId, isLiked}) {
    const reference = doc(
      platform.firebase.db,
      'likes',
      toPairId(shareId, userId),
    );
    await sendOwnerWrite(platform, transaction =>
      isLiked
        ? transaction.set(reference, {shareId, userId})
        : transaction.delete(reference),
    );
    await updateCachedShare(queryClient, shareId, item =>
      applyLike(item, isLiked),
    );
  },
};

export const feedOperations: OutboxOperation<unknown>[] = [
  shareOperation,
  commentOperation,
  likeOperation,
];
