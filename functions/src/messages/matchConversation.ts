import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {Match} from '../../../domain/matches/types';
import {
  createConversation,
  createParticipation,
} from '../../../domain/messages/conversation';
import type {Context} from '../core/context';
import {getConversationRef} from './store';

// These functions only write, so they can follow a transaction's other writes.

export function createMatchConversation(
  {db, now}: Context,
  transaction: Transaction,
  match: Match,
): void {
  transaction.set(
    getConversationRef(db, match.id),
    createConversation(
      {id: match.id, kind: 'match', memberIds: [match.creatorId]},
      now,
    ),
  );
}

export function addMatchMember(
  {db, now}: Context,
  transaction: Transaction,
  matchId: string,
  userId: string,
): void {
  transaction.update(getConversationRef(db, matchId), {
    memberIds: FieldValue.arrayUnion(userId),
    participantIds: FieldValue.arrayUnion(userId),
    [`participants.${userId}`]: createParticipation(now),
    updatedAt: now,
  });
}

export function removeMatchMember(
  {db, now}: Context,
  transaction: Transaction,
  matchId: string,
  userId: string,
): void {
  transaction.update(getConversationRef(db, matchId), {
    memberIds: FieldValue.arrayRemove(userId),
    [`participants.${userId}.leftAt`]: now,
  });
}
