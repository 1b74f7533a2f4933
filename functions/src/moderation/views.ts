import type {Firestore} from 'firebase-admin/firestore';
import {maskContactDetails} from '../../../domain/contactDetails';
import {
  maskContent,
  toMaskedSegments,
} from '../../../domain/moderation/masking';
import type {AuditEntry, Report} from '../../../domain/moderation/types';
import type {DecisionView, ReportView} from '../../../domain/moderation/views';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {readDocuments} from '../core/firestore';
import {getProfileRef} from '../profiles/store';

/** Returns summaries by user id. Blocks, hiding and suspension do not apply in the console; deletion does. */
export async function readConsoleProfiles(
  db: Firestore,
  userIds: string[],
): Promise<Map<string, ProfileSummary>> {
  const profiles = await readDocuments(
    db,
    [...new Set(userIds)].map(id => getProfileRef(db, id)),
  );
  return new Map(
    profiles
      .filter(profile => profile !== undefined)
      .filter(({accountState}) => accountState !== 'deleted')
      .map(profile => [
        profile.userId,
        {
          ...toProfileSummary(profile),
          displayName: maskContactDetails(profile.displayName),
        },
      ]),
  );
}

export function toReportView({
  id,
  source,
  reason,
  createdAt,
  note,
  content,
  precedingContent,
}: Report): ReportView {
  return {
    id,
    source,
    reason,
    createdAt,
    note: toMaskedSegments(note),
    content: content && maskContent(content),
    precedingContent: precedingContent.map(maskContent),
  };
}

export async function readDecisionViews(
  db: Firestore,
  entries: AuditEntry[],
): Promise<DecisionView[]> {
  const userIds = entries.flatMap(({subjectId, moderatorId}) =>
    moderatorId ? [subjectId, moderatorId] : [subjectId],
  );
  const profiles = await readConsoleProfiles(db, userIds);
  return entries.map(entry => ({
    entry,
    subject: profiles.get(entry.subjectId) ?? null,
    moderator: entry.moderatorId
      ? (profiles.get(entry.moderatorId) ?? null)
      : null,
  }));
}
