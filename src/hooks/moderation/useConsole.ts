import type {
  CaseView,
  DecisionView,
  QueueCounts,
  QueueItem,
} from '../../../domain/moderation/views';
import {
  getCaseResource,
  getDecisionsResource,
  getQueueCountsResource,
  getQueueResource,
  type DecisionQuery,
} from '../../services/moderation/resources';
import {useOptionalAccount} from '../accounts/useAccount';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';

export function useIsModerator(): boolean {
  return useOptionalAccount()?.role === 'moderator';
}

export function useReportQueue(): PagedResourceState<QueueItem> {
  return usePagedResource(getQueueResource());
}

export function useQueueCounts(): ResourceState<QueueCounts> {
  return useResource(getQueueCountsResource());
}

export function useReportCase(caseId: string): ResourceState<CaseView> {
  return useResource(getCaseResource(caseId));
}

export function useDecisions(
  query: DecisionQuery,
): PagedResourceState<DecisionView> {
  return usePagedResource(getDecisionsResource(query));
}
