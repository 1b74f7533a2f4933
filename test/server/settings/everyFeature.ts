import {Timestamp} from 'firebase-admin/firestore';
import {generateId} from '../../../dev/server/localServer';
import {DAY_MS} from '../../../domain/time';
import {applyAndRun} from '../../support/applications';
import {
  addToRoster,
  createClub,
  createModerator,
  postAnnouncement,
  requestVerification,
} from '../../support/clubs';
import {playMatch, postMatch} from '../../support/matches';
import {postComment, postShare, storePhoto} from '../../support/media';
import {
  createMutualFollow,
  openDirectChat,
  sendRequest,
  sendText,
} from '../../support/messages';

/** Every name, e-mail address and text of the two subjects contains this word, and no other user's does. */
export const MARKER_PATTERN = /zeytin/i;

/** Replaces the blob store with a Set of keys, and returns it. */
function installMemoryBlobStore(server) {
  const keys = new Set();
  server.dependencies.media.blobStore = {
    putBlob: async key => keys.add(key),
    deleteBlob: async key => keys.delete(key),
  };
  return keys;
}

async function createUsers(server) {
  server.advanceTime(-10 * DAY_MS);
  const [player, club, friend, stranger, otherClub, moderator] =
    await Promise.all([
      server.createUser({
        age: 16,
        displayName: 'Efe Zeytin',
        email: `zeytin.${generateId()}@example.com`,
      }),
      createClub(server, {
        displayName: 'Zeytin SK',
        email: `zeytin.${generateId()}@example.com`,
      }),
      server.createUser({age: 31}),
      server.createUser({age: 17}),
      createClub(server, {age: 52}),
      createModerator(server),
    ]);
  server.advanceTime(10 * DAY_MS);
  return {player, club, friend, stranger, otherClub, moderator};
}

async function exerciseProfiles({server, player, club, friend, otherClub}) {
  const {db} = server;
  await db
    .doc(`users/${player.id}/private/guardian`)
    .update({guardianName: 'Nermin Zeytin'});
  await db.doc(`profiles/${player.id}`).update({bio: 'zeytin bio'});
  await db.doc(`profiles/${player.id}/career/0`).set({
    id: '0',
    userId: player.id,
    clubName: 'zeytin career',
    clubId: null,
    season: '2024/25',
  });
  await db.doc(`pushTokens/${player.id}_phone`).set({
    userId: player.id,
    token: 'zeytin token',
    updatedAt: Timestamp.now(),
  });
  await player.call('setProfilePhoto', {
    photoUrl: await storePhoto(server, player),
  });
  await player.call('requestSignInCode', {
    challengeId: generateId(),
    email: player.email,
    language: 'tr',
  });
  for (const other of [club, friend, otherClub]) {
    await createMutualFollow(server, player, other);
  }
  await createMutualFollow(server, friend, otherClub);
}

async function exerciseFeed({server, player, friend, otherClub}) {
  const ownShare = await postShare(server, player, {
    kind: 'photo',
    text: 'zeytin photo',
  });
  await postShare(server, player, {kind: 'video', text: 'zeytin clip'});
  const friendShare = await postShare(server, friend, {kind: 'photo'});
  await postComment(player, friendShare.shareId, 'zeytin comment');
  await postComment(otherClub, friendShare.shareId);
  await postComment(friend, ownShare.shareId);
  for (const [{shareId}, {id: userId}] of [
    [friendShare, player],
    [friendShare, otherClub],
    [ownShare, friend],
  ]) {
    await server.db.doc(`likes/${shareId}_${userId}`).set({shareId, userId});
  }
  return {ownShare, friendShare};
}

async function exerciseMatches({server, player, friend}) {
  const texts = {
    addressPrivate: 'zeytin address',
    note: 'zeytin note',
    neighbourhood: 'zeytin neighbourhood',
  };
  await server.db.doc(`matchAlerts/${player.id}`).set({
    userId: player.id,
    city: 'İstanbul',
    districts: ['Kadıköy'],
    timeRanges: ['weekday_evening', 'weekend_evening'],
    isKeeperOnly: false,
    sendsEmail: true,
  });
  await playMatch(server, player, [friend], texts);
  const ownMatch = await postMatch(server, player, {
    approved: [friend],
    ...texts,
  });
  const friendMatch = await postMatch(server, friend, {
    approved: [player],
    missingCount: 1,
  });
  await sendText(player, friendMatch.matchId, 'zeytin match chat');
  return {ownMatch, friendMatch};
}

async function exerciseMessages({server, player, friend, stranger}) {
  const conversationId = await openDirectChat(friend, player);
  await sendText(player, conversationId, 'zeytin message');
  await sendText(friend, conversationId, 'See you at nine');
  await sendText(player, conversationId, 'Write to zeytin@example.com');
  await sendRequest(player, stranger);
  await player.call('blockUser', {userId: (await server.createUser()).id});
  return {conversationId};
}

async function exerciseClubs({
  server,
  player,
  club,
  friend,
  otherClub,
  moderator,
}) {
  await club.call('editClub', {
    name: club.displayName,
    city: 'İstanbul',
    bio: 'zeytin club bio',
  });
  await club.call('setClubLogo', {logoUrl: await storePhoto(server, club)});
  await moderator.call(
    'approveVerification',
    (await requestVerification(server, club)).requestKey,
  );
  const announcementId = await postAnnouncement(club, {
    description: 'zeytin announcement',
  });
  const applicationId = await applyAndRun({club, announcementId}, friend, [
    'shortlistApplication',
  ]);
  await club.call('makeOffer', {applicationId, note: 'zeytin offer'});
  await addToRoster(club, friend);
  const otherAnnouncementId = await postAnnouncement(otherClub);
  await applyAndRun(
    {club: otherClub, announcementId: otherAnnouncementId},
    friend,
  );
  await applyAndRun(
    {club: otherClub, announcementId: otherAnnouncementId},
    player,
    ['shortlistApplication', 'makeOffer', 'acceptOffer'],
  );
  for (const [endorser, {id: playerId}] of [
    [player, friend],
    [club, friend],
    [moderator, friend],
    [friend, player],
  ]) {
    await endorser.call('endorsePlayer', {playerId, attributes: ['passer']});
  }
  return {otherAnnouncementId};
}

/** One report of the player's stays open with a copy of their photo, and one is settled. */
async function exerciseModeration({
  server,
  player,
  friend,
  moderator,
  ownShare,
  friendShare,
}) {
  const submitReport = async (reporter, targetType, targetId, note = '') => {
    const reportId = generateId();
    await reporter.call('submitReport', {
      reportId,
      targetType,
      targetId,
      reason: 'other',
      note,
    });
    return (
      await server.db
        .collection('reports')
        .where('targetId', '==', targetId)
        .get()
    ).docs[0].data();
  };
  await submitReport(player, 'share', friendShare.shareId, 'zeytin report');
  await submitReport(friend, 'share', ownShare.shareId);
  const {caseId} = await submitReport(
    friend,
    'comment',
    await postComment(player, friendShare.shareId, 'zeytin hidden'),
  );
  await moderator.call('decideReportCase', {
    caseId,
    actionId: generateId(),
    action: 'hide',
    reason: 'Efe Zeytin was rude',
    seenReportCount: 1,
  });
}

/** Creates a minor `player` and a `club` who have used every feature, and the users around them. */
export async function exerciseEveryFeature(server) {
  const scenario = {
    server,
    blobKeys: installMemoryBlobStore(server),
    ...(await createUsers(server)),
  };
  for (const exerciseArea of [
    exerciseProfiles,
    exerciseFeed,
    exerciseMatches,
    exerciseMessages,
    exerciseClubs,
    exerciseModeration,
  ]) {
    Object.assign(scenario, await exerciseArea(scenario));
  }
  await server.runBackgroundWork();
  return scenario;
}

/** Returns "path data" for every document under `parent`, including those below a deleted parent. */
export async function dumpDocuments(parent) {
  const dumpDocument = async reference => {
    const [snapshot, children] = await Promise.all([
      reference.get(),
      dumpDocuments(reference),
    ]);
    return snapshot.exists
      ? [`${reference.path} ${JSON.stringify(snapshot.data())}`, ...children]
      : children;
  };
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  return (await Promise.all(references.flat().map(dumpDocument))).flat();
}
