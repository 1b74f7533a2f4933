import type {QueryKey} from '@tanstack/react-query';
import type {CommandInput, CommandResult} from '../../../domain/commands';
import type {ReportTarget} from '../../../domain/moderation/types';
import type {
  CaseView,
  DecisionView,
  OwnActionView,
  QueueCounts,
  QueueItem,
} from '../../../domain/moderation/views';
import {
  createCommandResource,
  createPagedCommandResource,
  MIRRORED,
  type PagedResource,
  type Resource,
} from '../core/resources';

// The console's resources are not mirrored, so reported content is never stored on a device.

/** The queries that a moderator's decision makes stale. */
export const CONSOLE_KEYS: QueryKey[] = [
  ['listReportCases'],
  ['countModerationQueues'],
  ['getReportCase'],
  ['listModerationDecisions'],
];

export type DecisionQuery = Omit<
  CommandInput<'listModerationDecisions'>,
  'cursor'
>;

export function getQueueResource(): PagedResource<QueueItem> {
  return createPagedCommandResource('listReportCases', {});
}

export function getQueueCountsResource(): Resource<QueueCounts> {
  return createCommandResource('countModerationQueues', {});
}

export function getCaseResource(caseId: string): Resource<CaseView> {
  return createCommandResource('getReportCase', {caseId});
}

export function getDecisionsResource(
  query: DecisionQuery,
): PagedResource<DecisionView> {
  return createPagedCommandResource('listModerationDecisions', query);
}

export function getHiddenReasonResource({
  targetType,
  targetId,
}: ReportTarget): Resource<CommandResult<'getHiddenReason'>> {
  return createCommandResource(
    'getHiddenReason',
    {targetType, targetId},
    MIRRORED,
  );
}

export function getOwnActionResource(
  actionId: string,
): Resource<OwnActionView> {
  return createCommandResource('getOwnModerationAction', {actionId});
}
