import {buildCase} from '../../../domain/moderation/cases';
import {buildReport} from '../../../domain/moderation/reports';
import {toPairId} from '../../../domain/schemas';
import type {Context} from '../core/context';
import {deriveId} from '../core/crypto';
import type {Writer} from '../core/firestore';
import {toMessageContent, type ReportedMessage} from './messageContent';
import {getReportCases, getReports} from './store';

interface FlaggedMessage {
  conversationId: string;
  message: ReportedMessage;
  /** Up to PRECEDING_MESSAGE_COUNT messages, oldest first. */
  precedingMessages: ReportedMessage[];
}

/**
 * Reports a message that the contact check flagged, in the commit that creates
 * the message. A new message has no case yet, so nothing needs to be read.
 */
export function writeAutomaticReport(
  {db, now}: Context,
  writer: Writer,
  {conversationId, message, precedingMessages}: FlaggedMessage,
): void {
  const targetId = toPairId(conversationId, message.id);
  const id = deriveId('automaticReport', targetId);
  const report = buildReport(
    {
      id,
      caseId: id,
      targetType: 'message',
      targetId,
      reporterId: null,
      source: 'automatic',
      reason: 'contactDetails',
      note: '',
    },
    {
      content: toMessageContent(message),
      precedingContent: precedingMessages.map(toMessageContent),
    },
    now,
  );
  writer.set(getReports(db).doc(id), report);
  writer.set(getReportCases(db).doc(id), buildCase(report, message.senderId));
}
