import {useTranslation} from 'react-i18next';
import {
  commentOperation,
  shareOperation,
  type CommentDraft,
  type ShareDraft,
} from '../../services/feed/operations';
import type {OutboxEntry} from '../../services/offline/outboxTypes';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';

export type ShareDraftEntry = OutboxEntry<ShareDraft>;
export type CommentDraftEntry = OutboxEntry<CommentDraft>;

/** Newest first. */
export function useShareDrafts(): ShareDraftEntry[] {
  return [...useOutboxEntries(shareOperation)].reverse();
}

/** Newest first. */
export function useCommentDrafts(): CommentDraftEntry[] {
  return [...useOutboxEntries(commentOperation)].reverse();
}

interface DraftActions {
  retry(): void;
  /** Asks first, because the draft's text is lost. */
  discard(): void;
}

export function useDraftActions(sequence: number): DraftActions {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const {requestConfirmation, showRefusal} = useFeedback();
  const retry = useAction(() => outbox.retry(sequence), {
    onRefusal: showRefusal,
  });
  const discard = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: t('feed.draft.discardTitle'),
        message: t('common.discard.message'),
        confirmLabel: t('feed.draft.discard'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await outbox.discard(sequence);
      }
    },
    {onRefusal: showRefusal},
  );
  return {retry: retry.run, discard: discard.run};
}
