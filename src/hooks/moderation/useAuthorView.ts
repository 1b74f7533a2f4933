import type {ReportTarget} from '../../../domain/moderation/types';
import {getHiddenReasonResource} from '../../services/moderation/resources';
import {useResource} from '../core/useResource';

/** Returns why the signed-in user's `target` is hidden, or undefined until that is known. */
export function useHiddenReason(target: ReportTarget): string | undefined {
  return useResource(getHiddenReasonResource(target)).data?.reason;
}
