import {toViewer} from '../../../domain/accounts/access';
import {renewInvitation} from '../../../domain/clubs/roster';
import type {RosterPair} from '../../../domain/clubs/types';
import type {ParsedInput} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import {enqueueGuardianMail} from '../accounts/guardianMail';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {writeNotice, type NewNotice} from '../notices/writeNotice';
import {getFollowRef} from '../profiles/store';
import {readClubAndPlayer, readVisibleClub} from './access';
import {createGuardianInvitationMail} from './mails';
import {joinRoster, readRosterState} from './rosterStore';
import {getInvitationRef, getRosterLinkRef} from './store';

export async function inviteToRoster(
  context: CallerContext,
  {playerId}: ParsedInput<'inviteToRoster'>,
): Promise<void> {
  const {db, callerId: clubId, now} = context;
  const pair = {clubId, playerId};
  await db.runTransaction(async transaction => {
    const {club, player} = await readClubAndPlayer(
      context,
      transaction,
      playerId,
    );
    const current = await readRosterState(db, pair, transaction);
    if (current.status !== 'none') {
      return;
    }
    if (
      player.isMinor &&
      !(await readDocument(transaction, getFollowRef(db, playerId, clubId)))
    ) {
      throw new Refusal('rosterInvitationNeedsFollow');
    }
    const {invitation, shouldNotify} = renewInvitation(
      pair,
      current.invitation,
      now,
    );
    await consumeRateLimit(context, transaction, {
      name: 'rosterInvitations',
      subjectId: clubId,
    });
    transaction.set(getInvitationRef(db, pair), invitation);
    if (shouldNotify) {
      writeNotice(context, transaction, {
        kind: 'rosterInvitation',
        recipientId: playerId,
        actorId: clubId,
        targetId: clubId,
      });
    }
    if (shouldNotify && player.isMinor) {
      enqueueGuardianMail(
        context,
        transaction,
        playerId,
        createGuardianInvitationMail(club),
      );
    }
  });
}

export async function acceptRosterInvitation(
  context: CallerContext,
  {clubId}: ParsedInput<'acceptRosterInvitation'>,
): Promise<void> {
  const {db, caller} = context;
  const pair = {clubId, playerId: caller.id};
  await db.runTransaction(async transaction => {
    const {status} = await readRosterState(db, pair, transaction);
    if (status === 'member') {
      return;
    }
    const club = await readVisibleClub(
      db,
      toViewer(caller),
      clubId,
      transaction,
    );
    if (!club || status !== 'invited') {
      throw new Refusal('rosterInvitationNotPending');
    }
    await joinRoster(context, transaction, pair);
    writeNotice(context, transaction, {
      kind: 'rosterJoined',
      recipientId: clubId,
      actorId: caller.id,
      targetId: clubId,
    });
  });
}

async function endInvitation(
  {db, now}: CallerContext,
  pair: RosterPair,
  state: 'declined' | 'cancelled',
): Promise<void> {
  await db.runTransaction(async transaction => {
    const {status} = await readRosterState(db, pair, transaction);
    if (status === 'member') {
      throw new Refusal('rosterInvitationNotPending');
    }
    if (status === 'invited') {
      transaction.update(getInvitationRef(db, pair), {state, updatedAt: now});
    }
  });
}

export function declineRosterInvitation(
  context: CallerContext,
  {clubId}: ParsedInput<'declineRosterInvitation'>,
): Promise<void> {
  return endInvitation(
    context,
    {clubId, playerId: context.callerId},
    'declined',
  );
}

export function cancelRosterInvitation(
  context: CallerContext,
  {playerId}: ParsedInput<'cancelRosterInvitation'>,
): Promise<void> {
  return endInvitation(
    context,
    {clubId: context.callerId, playerId},
    'cancelled',
  );
}

async function endRosterLink(
  context: CallerContext,
  pair: RosterPair,
  notice: Pick<NewNotice, 'kind' | 'recipientId'>,
): Promise<void> {
  const {db, callerId} = context;
  const reference = getRosterLinkRef(db, pair);
  await db.runTransaction(async transaction => {
    const link = await readDocument(transaction, reference);
    if (link?.isCurrent) {
      transaction.update(reference, {isCurrent: false});
      writeNotice(context, transaction, {
        ...notice,
        actorId: callerId,
        targetId: pair.clubId,
      });
    }
  });
}

export function leaveRoster(
  context: CallerContext,
  {clubId}: ParsedInput<'leaveRoster'>,
): Promise<void> {
  return endRosterLink(
    context,
    {clubId, playerId: context.callerId},
    {kind: 'rosterLeft', recipientId: clubId},
  );
}

export function removeFromRoster(
  context: CallerContext,
  {playerId}: ParsedInput<'removeFromRoster'>,
): Promise<void> {
  return endRosterLink(
    context,
    {clubId: context.callerId, playerId},
    {kind: 'rosterRemoved', recipientId: playerId},
  );
}
