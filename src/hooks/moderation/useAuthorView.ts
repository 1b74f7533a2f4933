import type {ReportTarget} from '../../../domain/moderation/types';
import type {OwnActionView} from '../../../domain/moderation/views';
import {
  getHiddenReasonResource,
  getOwnActionResource,
} from '../../services/moderation/resources';
import {useResource, type ResourceState} from '../core/useResource';

/** Returns why the signed-in user's `target` is hidden, or undefined until that is known. */
export function useHiddenReason(target: ReportTarget): string | undefined {
  return useResource(getHiddenReasonResource(target)).data?.reason;
}

export function useOwnModerationAction(
  actionId: string,
): ResourceState<OwnActionView> {
  return useResource(getOwnActionResource(actionId));
}
