import type {QueryKey} from '@tanstack/react-query';
import type {
  Club,
  ClubPage,
  RosterStatus,
  VerificationQueueItem,
  VerificationRequest,
} from '../../../domain/clubs/types';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {
  createCommandResource,
  createDocumentResource,
  createPagedCommandResource,
  MIRRORED,
  type LiveResource,
  type PagedResource,
  type Resource,
} from '../core/resources';

/** The queries that any change to a club, roster, announcement or application makes stale. */
export const CLUB_QUERY_KEYS: QueryKey[] = [
  ['getClubPage'],
  ['getRosterStatus'],
  ['listRosterInvitations'],
  ['listVerificationQueue'],
  ['countModerationQueues'],
  ['getAnnouncement'],
  ['listAnnouncements'],
  ['listOwnAnnouncements'],
  ['listMyApplications'],
  ['listApplicants'],
];

export function getClubPageResource(clubId: string): Resource<ClubPage> {
  return createCommandResource('getClubPage', {clubId}, MIRRORED);
}

export function getClubResource(clubId: string): LiveResource<Club | null> {
  return createDocumentResource(['clubs', clubId], MIRRORED);
}

export function getRosterStatusResource(
  playerId: string,
): Resource<RosterStatus> {
  return createCommandResource('getRosterStatus', {playerId});
}

export function getRosterInvitationsResource(): Resource<ProfileSummary[]> {
  return createCommandResource('listRosterInvitations', {}, MIRRORED);
}

export function getVerificationRequestResource(
  clubId: string,
): LiveResource<VerificationRequest | null> {
  return createDocumentResource(['verificationRequests', clubId], MIRRORED);
}

export function getVerificationQueueResource(): PagedResource<VerificationQueueItem> {
  return createPagedCommandResource('listVerificationQueue', {});
}
