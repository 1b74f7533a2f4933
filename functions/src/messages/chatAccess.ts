import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import type {Account} from '../../../domain/accounts/types';
import {isMinorAt} from '../../../domain/age';
import type {Block} from '../../../domain/blocks/types';
import {
  getReadOnlyReason,
  type PairState,
} from '../../../domain/messages/access';
import {
  getPartnerId,
  parseDirectPartnerId,
} from '../../../domain/messages/conversation';
import type {ChatAccess, Conversation} from '../../../domain/messages/types';
import {getAccountRef} from '../accounts/store';
import {getBlockRef} from '../blocks/store';
import type {TokenContext} from '../core/context';
import {readDocument, readDocuments, type Reader} from '../core/firestore';
import {getMatchRef} from '../matches/store';
import {readMutualFollowIds} from '../profiles/mutualFollows';

function getPairRefs(
  db: Firestore,
  userId: string,
  partnerId: string,
): [
  DocumentReference<Account>,
  DocumentReference<Block>,
  DocumentReference<Block>,
] {
  return [
    getAccountRef(db, partnerId),
    getBlockRef(db, userId, partnerId),
    getBlockRef(db, partnerId, userId),
  ];
}

/** Returns those documents of `readChatAccess` that `conversationId` alone identifies. */
export function listChatAccessRefs(
  {db, callerId}: TokenContext,
  conversationId: string,
): {path: string}[] {
  const partnerId = parseDirectPartnerId(conversationId, callerId);
  return partnerId
    ? getPairRefs(db, callerId, partnerId)
    : [getMatchRef(db, conversationId)];
}

/** Reads ages from birth dates, because `isMinor` of a profile waits for the sweep. */
async function readMemberAges(
  {db, now}: TokenContext,
  reader: Reader,
  {memberIds, participants}: Conversation,
): Promise<{adultIds: string[]; isMixedAge: boolean}> {
  const adultIds = memberIds.filter(id => participants[id]?.isKnownAdult);
  const accounts = await readDocuments(
    reader,
    memberIds
      .filter(id => !adultIds.includes(id))
      .map(id => getAccountRef(db, id)),
  );
  let hasMinor = false;
  for (const account of accounts) {
    if (!account || account.accountState === 'deleted') {
      continue;
    }
    if (isMinorAt(account.birthDate, now)) {
      hasMinor = true;
    } else {
      adultIds.push(account.id);
    }
  }
  return {adultIds, isMixedAge: hasMinor && adultIds.length > 0};
}

async function readPairState(
  {db, callerId}: TokenContext,
  reader: Reader,
  {id, memberIds}: Conversation,
  isMixedAge: boolean,
): Promise<PairState | null> {
  // The id of a direct chat still names a partner whom erasure has removed.
  const partnerId =
    parseDirectPartnerId(id, callerId) ?? getPartnerId(memberIds, callerId);
  if (partnerId === null) {
    return null;
  }
  const [[partner, ...blocks], mutualFollowIds] = await Promise.all([
    readDocuments(reader, getPairRefs(db, callerId, partnerId)),
    readMutualFollowIds(db, callerId, isMixedAge ? [partnerId] : [], reader),
  ]);
  return {
    isPartnerActive: partner?.accountState === 'active',
    hasBlock: blocks.some(Boolean),
    lacksMutualFollow: isMixedAge && mutualFollowIds.length === 0,
  };
}

/** Returns the rules that apply to the caller, a member of `conversation`, at `context.now`. */
export async function readChatAccess(
  context: TokenContext,
  reader: Reader,
  conversation: Conversation,
): Promise<ChatAccess & {adultIds: string[]}> {
  const {db, now} = context;
  const {matchId} = conversation;
  const [{adultIds, isMixedAge}, match = null] = await Promise.all([
    readMemberAges(context, reader, conversation),
    matchId ? readDocument(reader, getMatchRef(db, matchId)) : null,
  ]);
  const pair = await readPairState(context, reader, conversation, isMixedAge);
  return {
    adultIds,
    isMixedAge,
    readOnlyReason: getReadOnlyReason({isMixedAge, pair, match}, now),
  };
}
