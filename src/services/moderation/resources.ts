import type {CommandResult} from '../../../domain/commands';
import type {ReportTarget} from '../../../domain/moderation/types';
import {createCommandResource, type Resource} from '../core/resources';

export function getHiddenReasonResource({
  targetType,
  targetId,
}: ReportTarget): Resource<CommandResult<'getHiddenReason'>> {
  return createCommandResource(
    'getHiddenReason',
    {targetType, targetId},
    {isMirrored: true},
  );
}
