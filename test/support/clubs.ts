import {generateId} from '../../dev/server/localServer';
import {storeDocument} from './media';

export const ANNOUNCEMENT_DETAILS = {
  position: 'W',
  city: 'İstanbul',
  description: 'We need a left-footed winger for the amateur league.',
};

export function createClub(server, options = {}) {
  return server.createUser({
    accountType: 'club',
    displayName: 'Martıburnu SK',
    age: 44,
    ...options,
  });
}

export async function createModerator(server, options = {}) {
  const user = await server.createUser(options);
  await server.db.doc(`users/${user.id}`).update({role: 'moderator'});
  return user;
}

export async function addToRoster(club, player) {
  await club.call('inviteToRoster', {playerId: player.id});
  await player.call('acceptRosterInvitation', {clubId: club.id});
}

/** Submits one PDF. Returns its URL and the input that identifies the request in a decision. */
export async function requestVerification(server, club) {
  const documentUrl = await storeDocument(server, club);
  await club.call('submitVerification', {docUrls: [documentUrl]});
  const {submittedAt} = await server.readData(
    `verificationRequests/${club.id}`,
  );
  return {documentUrl, requestKey: {clubId: club.id, submittedAt}};
}

export async function verifyClub(server, club) {
  const moderator = await createModerator(server);
  const {requestKey} = await requestVerification(server, club);
  await moderator.call('approveVerification', requestKey);
}

/** Returns the announcement's id. */
export async function postAnnouncement(club, details = {}) {
  const announcementId = generateId();
  await club.call('createAnnouncement', {
    ...ANNOUNCEMENT_DETAILS,
    ...details,
    announcementId,
  });
  return announcementId;
}
