import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {
  NOTICE_KINDS,
  URGENT_MAIL_DELAY_MS,
  type Notice,
} from '../../../domain/notices/types';
import type {Context} from '../core/context';
import {deriveId} from '../core/crypto';
import type {Writer} from '../core/firestore';
import {getNotices} from './store';

export type NewNotice = Pick<
  Notice,
  'recipientId' | 'kind' | 'actorId' | 'targetId'
>;

export function getNoticeRef(
  db: Firestore,
  {recipientId, kind, actorId, targetId}: NewNotice,
): DocumentReference<Notice> {
  return getNotices(db).doc(deriveId(recipientId, kind, actorId, targetId));
}

/**
 * Writes a notice with its cause. It replaces an earlier notice with the same
 * four fields. It reads nothing, so it can follow a transaction's other writes.
 */
export function writeNotice(
  {db, now}: Context,
  writer: Writer,
  {recipientId, kind, actorId, targetId}: NewNotice,
): void {
  if (recipientId === actorId) {
    return;
  }
  const reference = getNoticeRef(db, {recipientId, kind, actorId, targetId});
  writer.set(reference, {
    id: reference.id,
    recipientId,
    kind,
    actorId,
    targetId,
    isRead: false,
    mailAt: NOTICE_KINDS[kind].isUrgent ? now + URGENT_MAIL_DELAY_MS : null,
    createdAt: now,
  });
}
