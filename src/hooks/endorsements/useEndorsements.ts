import {useTranslation} from 'react-i18next';
import type {
  EndorsementReview,
  GivenEndorsement,
  ReceivedEndorsement,
} from '../../../domain/endorsements/types';
import {
  getEndorsementReviewsResource,
  getGivenEndorsementResource,
  getReceivedEndorsementsResource,
} from '../../services/endorsements/resources';
import {useCommand, type CommandAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';
import {useUnreadNotices} from '../notices/useUnreadNotices';

/** Null disables the query. */
export function useGivenEndorsement(
  playerId: string | null,
): ResourceState<GivenEndorsement> {
  return useResource(playerId ? getGivenEndorsementResource(playerId) : null);
}

export function useReceivedEndorsements(): PagedResourceState<ReceivedEndorsement> {
  return usePagedResource(getReceivedEndorsementsResource());
}

export function useEndorsementReviews(): PagedResourceState<EndorsementReview> {
  return usePagedResource(getEndorsementReviewsResource());
}

export function useReviewEndorsement(): CommandAction<'reviewEndorsement'> {
  const {t} = useTranslation();
  const {showToast, showRefusal} = useFeedback();
  return useCommand('reviewEndorsement', {
    invalidates: [
      getEndorsementReviewsResource().key,
      ['countModerationQueues'],
    ],
    onSuccess: (_result, {decision}) =>
      showToast(t(`endorsements.queue.results.${decision}`)),
    onRefusal: showRefusal,
  });
}

export function useEndorsementsBadge(): number {
  return useUnreadNotices().filter(({kind}) => kind === 'endorsementReceived')
    .length;
}
