import {z} from 'zod/v3';
import {MAX_NOTE_LENGTH} from '../limits';
import {compositeIdSchema, createTextSchema} from '../schemas';
import {toIssueMessage} from '../validation';
import {
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  REVIEW_DEADLINE_MS,
  type Content,
  type ContentCopy,
  type Report,
  type ReportCase,
  type ReportReason,
  type ReportTarget,
  type ReportTargetType,
} from './types';

export const reportTargetSchema = z
  .object({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: compositeIdSchema,
  })
  .strict();

export const reportDetailsSchema = z.object({
  reason: z
    .enum(REPORT_REASONS)
    .nullable()
    .pipe(
      z.enum(REPORT_REASONS, {message: toIssueMessage('reportReasonRequired')}),
    ),
  /** It may quote contact details: only moderators read it, masked. */
  note: createTextSchema({
    maxLength: MAX_NOTE_LENGTH,
    isOptional: true,
    isMultiline: true,
  }).default(''),
});

const POST_REASONS: ReportReason[] = [
  'childSafety',
  'contactDetails',
  'harassment',
  'inappropriate',
  'spam',
  'other',
];

/** The reasons that the report sheet offers. */
export const REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> =
  {
    profile: [
      'childSafety',
      'harassment',
      'inappropriate',
      'fakeAccount',
      'spam',
      'other',
    ],
    club: [
      'childSafety',
      'inappropriate',
      'fakeAccount',
      'misleading',
      'spam',
      'other',
    ],
    share: POST_REASONS,
    comment: POST_REASONS,
    message: POST_REASONS,
    match: [
      'childSafety',
      'contactDetails',
      'harassment',
      'inappropriate',
      'misleading',
      'spam',
      'other',
    ],
    announcement: [
      'childSafety',
      'contactDetails',
      'inappropriate',
      'misleading',
      'spam',
      'other',
    ],
  };

/** Identifies a target. A club and its profile are the same target. */
export function toTargetKey({targetType, targetId}: ReportTarget): string {
  return `${targetType === 'club' ? 'profile' : targetType}_${targetId}`;
}

type CopyFields = Pick<
  Report,
  keyof ContentCopy | 'copyAuthorIds' | 'copyMediaUrls'
>;

function toCopyFields({content, precedingContent}: ContentCopy): CopyFields {
  const items = content ? [...precedingContent, content] : precedingContent;
  return {
    content,
    precedingContent,
    copyAuthorIds: [...new Set(items.map(({authorId}) => authorId))],
    copyMediaUrls: items.flatMap(({media}) => (media ? [media.url] : [])),
  };
}

/** Removes the content of `userIds` from the copy, and the note if it is about one of them. */
export function redactReport(report: Report, userIds: string[]): Report {
  const isKept = ({authorId}: Content): boolean => !userIds.includes(authorId);
  const content =
    report.content && isKept(report.content) ? report.content : null;
  const precedingContent = report.precedingContent.filter(isKept);
  return {
    ...report,
    ...toCopyFields({content, precedingContent}),
    note: content ? report.note : '',
  };
}

type NewReport = ReportTarget &
  Pick<Report, 'id' | 'caseId' | 'reporterId' | 'source' | 'reason' | 'note'>;

export function buildReport(
  fields: NewReport,
  copy: ContentCopy,
  now: number,
): Report {
  return {
    ...fields,
    ...toCopyFields(copy),
    state: 'open',
    createdAt: now,
    dueAt: now + REVIEW_DEADLINE_MS,
    redactAt: null,
  };
}

export function getMainReason({
  reasons,
}: Pick<ReportCase, 'reasons'>): ReportReason {
  return REPORT_REASONS.find(reason => reasons.includes(reason)) ?? 'other';
}
