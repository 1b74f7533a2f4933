import type {Transaction} from 'firebase-admin/firestore';
import type {
  ReportTarget,
  ReportTargetType,
} from '../../../../domain/moderation/types';
import type {CallerContext} from '../../core/context';
import {loadAnnouncement} from './announcement';
import {loadComment, loadShare} from './feed';
import {loadMatch} from './match';
import {loadMessage} from './message';
import {loadProfile} from './profile';
import type {LoadedTarget, TargetLoader} from './types';

const TARGET_LOADERS: Record<ReportTargetType, TargetLoader> = {
  profile: loadProfile,
  share: loadShare,
  comment: loadComment,
  message: loadMessage,
  match: loadMatch,
  club: loadProfile,
  announcement: loadAnnouncement,
};

export function loadTarget(
  context: CallerContext,
  transaction: Transaction,
  {targetType, targetId}: ReportTarget,
): Promise<LoadedTarget | null> {
  return TARGET_LOADERS[targetType](context, transaction, targetId);
}
