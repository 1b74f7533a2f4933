import type {AnnouncementFilter} from '../../../domain/announcements/commands';
import type {
  Announcement,
  AnnouncementItem,
  Applicant,
  ApplicationItem,
  ApplicationState,
} from '../../../domain/announcements/types';
import {
  getAnnouncementListResource,
  getAnnouncementResource,
  getApplicantsResource,
  getMyApplicationsResource,
  getOwnAnnouncementsResource,
} from '../../services/announcements/resources';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';

export function useAnnouncement(
  announcementId: string,
): ResourceState<AnnouncementItem> {
  return useResource(getAnnouncementResource(announcementId));
}

export function useAnnouncementList(
  filter: AnnouncementFilter,
): PagedResourceState<AnnouncementItem> {
  return usePagedResource(getAnnouncementListResource(filter));
}

export function useOwnAnnouncements(
  state: Announcement['state'],
): PagedResourceState<AnnouncementItem> {
  return usePagedResource(getOwnAnnouncementsResource(state));
}

export function useMyApplications(): PagedResourceState<ApplicationItem> {
  return usePagedResource(getMyApplicationsResource());
}

export function useApplicants(
  announcementId: string,
  state: ApplicationState | null,
): PagedResourceState<Applicant> {
  return usePagedResource(getApplicantsResource(announcementId, state));
}
