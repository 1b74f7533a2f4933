import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {toTargetKey} from '../../../domain/moderation/reports';
import type {
  AuditEntry,
  Report,
  ReportCase,
  ReportTarget,
} from '../../../domain/moderation/types';
import {deriveId} from '../core/crypto';
import {getCollection} from '../core/firestore';

export function getReports(db: Firestore): CollectionReference<Report> {
  return getCollection(db, 'reports');
}

export function getReportCases(db: Firestore): CollectionReference<ReportCase> {
  return getCollection(db, 'reportCases');
}

export function getAuditLog(db: Firestore): CollectionReference<AuditEntry> {
  return getCollection(db, 'auditLog');
}

/** A copy of each `hide` and `suspend` entry, for as long as it is in force. */
export function getSanctions(db: Firestore): CollectionReference<AuditEntry> {
  return getCollection(db, 'sanctions');
}

export function getHidingRef(
  db: Firestore,
  target: ReportTarget,
): DocumentReference<AuditEntry> {
  return getSanctions(db).doc(deriveId('hide', toTargetKey(target)));
}

export function getSuspensionRef(
  db: Firestore,
  userId: string,
): DocumentReference<AuditEntry> {
  return getSanctions(db).doc(deriveId('suspend', userId));
}
