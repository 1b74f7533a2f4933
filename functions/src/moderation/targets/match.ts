import {MATCH_CHAT_MESSAGE_COUNT} from '../../../../domain/moderation/types';
import {readDocuments} from '../../core/firestore';
import {enqueueJob} from '../../core/jobs';
import {readAccessibleOrganisers} from '../../matches/access';
import {matchPauseJob} from '../../matches/pauseMatch';
import {getMatchRef} from '../../matches/store';
import {readLatestMessages} from '../../messages/readMessages';
import {getConversationRef} from '../../messages/store';
import {toMessageContent} from '../messageContent';
import type {TargetLoader} from './types';

/**
 * The content omits the pitch address, which only the organiser and approved players may read.
 * A former member can no longer open the chat to report a message, so their report copies its end.
 */
export const loadMatch: TargetLoader = async (
  context,
  transaction,
  matchId,
) => {
  const {db, callerId} = context;
  const reference = getMatchRef(db, matchId);
  const [match, conversation] = await readDocuments(transaction, [
    reference,
    getConversationRef(db, matchId),
  ]);
  if (!match) {
    return null;
  }
  const {creatorId, neighbourhood, district, city, note, createdAt} = match;
  const leftAt = conversation?.participants[callerId]?.leftAt ?? null;
  return {
    content: {
      authorId: creatorId,
      text: `${neighbourhood}, ${district}, ${city}\n${note}`.trim(),
      media: null,
      createdAt,
    },
    isHidden: match.hidden,
    async checkCallerAccess() {
      const organisers = await readAccessibleOrganisers(context, [creatorId], {
        reader: transaction,
        ignoresOwnBlocks: true,
      });
      return leftAt !== null || organisers.has(creatorId);
    },
    async readPrecedingContent() {
      if (leftAt === null) {
        return [];
      }
      const messages = await readLatestMessages(db, transaction, {
        conversationId: matchId,
        maxCreatedAt: leftAt,
        maxCount: MATCH_CHAT_MESSAGE_COUNT,
      });
      return messages.map(toMessageContent);
    },
    writeHidden(hidden) {
      transaction.update(reference, {hidden});
      enqueueJob(context, transaction, matchPauseJob, {matchId});
    },
  };
};
