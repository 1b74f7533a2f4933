import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {
  CONVERSATION_PAGE_SIZE,
  isListedConversation,
  requireMembership,
} from '../../../domain/messages/conversation';
import type {
  ChatParticipant,
  Conversation,
  ConversationDetails,
  ConversationView,
} from '../../../domain/messages/types';
import {readKnownProfiles} from '../blocks/knownProfiles';
import {getBlockRef} from '../blocks/store';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments} from '../core/firestore';
import {readPage} from '../core/pagination';
import {readAccessibleOrganisers} from '../matches/access';
import {getMatchRef} from '../matches/store';
import {readChatAccess} from './chatAccess';
import {getConversationRef, getConversations, getReadMarks} from './store';

async function readOtherParticipants(
  context: CallerContext,
  conversations: Conversation[],
): Promise<ChatParticipant[]> {
  const {db, callerId} = context;
  const userIds = [
    ...new Set(conversations.flatMap(({participantIds}) => participantIds)),
  ].filter(id => id !== callerId);
  const [profiles, ownBlocks] = await Promise.all([
    readKnownProfiles(context, userIds),
    readDocuments(
      db,
      userIds.map(id => getBlockRef(db, callerId, id)),
    ),
  ]);
  return userIds.map((userId, index) => ({
    userId,
    profile: profiles.get(userId) ?? null,
    isBlockedByViewer: ownBlocks[index] !== undefined,
  }));
}

/** Returns, by id, the place and time of those matches that the caller may still open. */
async function readMatchHeadings(
  context: CallerContext,
  conversations: Conversation[],
): Promise<Map<string, ConversationView['match']>> {
  const {db, callerId} = context;
  const documents = await readDocuments(
    db,
    conversations.flatMap(({matchId}) =>
      matchId ? [getMatchRef(db, matchId)] : [],
    ),
  );
  const matches = documents
    .filter(match => match !== undefined)
    .filter(({hidden, creatorId}) => !hidden || creatorId === callerId);
  const organisers = await readAccessibleOrganisers(
    context,
    matches.map(({creatorId}) => creatorId),
    {ignoresOwnBlocks: true},
  );
  return new Map(
    matches
      .filter(({creatorId}) => organisers.has(creatorId))
      .map(({id, neighbourhood, startsAt}) => [id, {neighbourhood, startsAt}]),
  );
}

/** Reads what `conversations` refer to, and returns a function that builds the view of each. */
async function prepareViews(
  context: CallerContext,
  conversations: Conversation[],
): Promise<(conversation: Conversation) => ConversationView> {
  const {db, callerId} = context;
  const [participants, matchHeadings, readMarks] = await Promise.all([
    readOtherParticipants(context, conversations),
    readMatchHeadings(context, conversations),
    readDocuments(
      db,
      conversations.map(({id}) => getReadMarks(db, callerId).doc(id)),
    ),
  ]);
  return conversation => ({
    conversation,
    others: participants.filter(({userId}) =>
      conversation.participantIds.includes(userId),
    ),
    match: matchHeadings.get(conversation.id) ?? null,
    readSequence:
      readMarks.find(mark => mark?.conversationId === conversation.id)
        ?.sequence ?? 0,
  });
}

export async function listConversations(
  context: CallerContext,
  {cursor}: ParsedInput<'listConversations'>,
): Promise<Page<ConversationView>> {
  const {items, nextCursor} = await readPage(
    getConversations(context.db).where(
      'memberIds',
      'array-contains',
      context.callerId,
    ),
    {
      orderBy: 'updatedAt',
      direction: 'desc',
      cursor,
      pageSize: CONVERSATION_PAGE_SIZE,
    },
  );
  const conversations = items.filter(isListedConversation);
  const buildView = await prepareViews(context, conversations);
  return {items: conversations.map(buildView), nextCursor};
}

export async function getConversation(
  context: CallerContext,
  {conversationId}: ParsedInput<'getConversation'>,
): Promise<ConversationDetails> {
  const {db, callerId} = context;
  const conversation = requireMembership(
    await readDocument(db, getConversationRef(db, conversationId)),
    callerId,
  );
  const [buildView, {isMixedAge, readOnlyReason}] = await Promise.all([
    prepareViews(context, [conversation]),
    readChatAccess(context, db, conversation),
  ]);
  return {...buildView(conversation), isMixedAge, readOnlyReason};
}
