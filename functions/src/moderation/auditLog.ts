import type {AuditEntry} from '../../../domain/moderation/types';
import type {PublicContext} from '../core/context';
import type {Writer} from '../core/firestore';
import {getAuditLog} from './store';

type NewAuditEntry = Pick<AuditEntry, 'action' | 'subjectId'> &
  Partial<Pick<AuditEntry, 'id' | 'reason' | 'caseId' | 'targetType'>>;

/** Logs an action of `callerId`. It reads nothing, so it can follow a transaction's other writes. */
export function writeAuditEntry(
  {db, callerId, now}: Pick<PublicContext, 'db' | 'callerId' | 'now'>,
  writer: Writer,
  {
    id = getAuditLog(db).doc().id,
    action,
    subjectId,
    reason = '',
    caseId = null,
    targetType = null,
  }: NewAuditEntry,
): AuditEntry {
  const entry = {
    id,
    action,
    moderatorId: callerId,
    subjectId,
    reason,
    caseId,
    targetType,
    createdAt: now,
  };
  writer.set(getAuditLog(db).doc(id), entry);
  return entry;
}
