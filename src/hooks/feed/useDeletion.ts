import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Comment} from '../../../domain/feed/types';
import {
  removeCachedComment,
  removeCachedShare,
} from '../../services/feed/cache';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

function useConfirmedDeletion(
  contentType: 'share' | 'comment',
  runDeletion: () => void,
): () => void {
  const {t} = useTranslation();
  const {requestConfirmation} = useFeedback();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`feed.menu.${contentType}.deleteTitle`),
      message: t(`feed.menu.${contentType}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runDeletion();
    }
  };
}

export function useDeleteShare(
  shareId: string,
  onDeleted?: () => void,
): () => void {
  const queryClient = useQueryClient();
  const {showRefusal} = useFeedback();
  const {run} = useCommand('deleteShare', {
    onSuccess() {
      void removeCachedShare(queryClient, shareId);
      onDeleted?.();
    },
    onRefusal: showRefusal,
  });
  return useConfirmedDeletion('share', () => run({shareId}));
}

export function useDeleteComment(comment: Comment): () => void {
  const queryClient = useQueryClient();
  const {showRefusal} = useFeedback();
  const {run} = useCommand('deleteComment', {
    onSuccess: () => removeCachedComment(queryClient, comment),
    onRefusal: showRefusal,
  });
  return useConfirmedDeletion('comment', () => run({commentId: comment.id}));
}
