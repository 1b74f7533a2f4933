import type {AnnouncementFilter} from '../../../domain/announcements/commands';
import type {
  Announcement,
  AnnouncementItem,
  Applicant,
  ApplicationItem,
  ApplicationState,
} from '../../../domain/announcements/types';
import {
  createCommandResource,
  createPagedCommandResource,
  MIRRORED,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getAnnouncementResource(
  announcementId: string,
): Resource<AnnouncementItem> {
  return createCommandResource('getAnnouncement', {announcementId}, MIRRORED);
}

export function getAnnouncementListResource(
  filter: AnnouncementFilter,
): PagedResource<AnnouncementItem> {
  return createPagedCommandResource('listAnnouncements', filter, MIRRORED);
}

export function getOwnAnnouncementsResource(
  state: Announcement['state'],
): PagedResource<AnnouncementItem> {
  return createPagedCommandResource('listOwnAnnouncements', {state}, MIRRORED);
}

export function getMyApplicationsResource(): PagedResource<ApplicationItem> {
  return createPagedCommandResource('listMyApplications', {}, MIRRORED);
}

export function getApplicantsResource(
  announcementId: string,
  state: ApplicationState | null,
): PagedResource<Applicant> {
  return createPagedCommandResource('listApplicants', {announcementId, state});
}
