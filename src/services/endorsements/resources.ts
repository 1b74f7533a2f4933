import type {
  EndorsementReview,
  GivenEndorsement,
  ReceivedEndorsement,
} from '../../../domain/endorsements/types';
import {
  createCommandResource,
  createPagedCommandResource,
  MIRRORED,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getGivenEndorsementResource(
  playerId: string,
): Resource<GivenEndorsement> {
  return createCommandResource('getGivenEndorsement', {playerId});
}

export function getReceivedEndorsementsResource(): PagedResource<ReceivedEndorsement> {
  return createPagedCommandResource('listReceivedEndorsements', {}, MIRRORED);
}

export function getEndorsementReviewsResource(): PagedResource<EndorsementReview> {
  return createPagedCommandResource('listEndorsementReviews', {});
}
