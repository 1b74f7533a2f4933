import type {Transaction} from 'firebase-admin/firestore';
import type {
  ReportTarget,
  ReportTargetType,
} from '../../../../domain/moderation/types';
import type {CallerContext} from '../../core/context';
import {loadMatch} from './match';
import {loadProfile} from './profile';
import type {LoadedTarget, TargetLoader} from './types';

const TARGET_LOADERS: Partial<Record<ReportTargetType, TargetLoader>> = {
  profile: loadProfile,
  club: loadProfile,
  match: loadMatch,
};

export async function loadTarget(
  context: CallerContext,
  transaction: Transaction,
  {targetType, targetId}: ReportTarget,
): Promise<LoadedTarget | null> {
  return TARGET_LOADERS[targetType]?.(context, transaction, targetId) ?? null;
}
