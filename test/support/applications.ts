import assert from 'node:assert/strict';
import {EMPTY_COUNTS} from '../../domain/announcements/counts';
import {createClub, postAnnouncement} from './clubs';

const PLAYER_COMMANDS = ['withdrawApplication', 'acceptOffer', 'declineOffer'];

/** Applies as `player`, then runs each of `commandNames` as the side that owns it. Returns the application's id. */
export async function applyAndRun(
  {club, announcementId},
  player,
  commandNames = [],
) {
  const {applicationId} = await player.call('applyToAnnouncement', {
    announcementId,
  });
  for (const name of commandNames) {
    await (PLAYER_COMMANDS.includes(name) ? player : club).call(name, {
      applicationId,
    });
  }
  return applicationId;
}

/** Creates a club, its announcement, a player and their application. */
export async function createApplication(
  server,
  commandNames = [],
  playerOptions = {},
) {
  const [club, player] = await Promise.all([
    createClub(server),
    server.createUser(playerOptions),
  ]);
  const announcementId = await postAnnouncement(club);
  const applicationId = await applyAndRun(
    {club, announcementId},
    player,
    commandNames,
  );
  return {club, player, announcementId, applicationId};
}

/** Returns the number of stored applications in each state, and asserts that the stored counts equal it. */
export async function countApplications(server, announcementId) {
  const {docs} = await server.db
    .collection('applications')
    .where('announcementId', '==', announcementId)
    .get();
  const counts = {};
  for (const state of docs.map(document => document.get('state'))) {
    counts[state] = (counts[state] ?? 0) + 1;
  }
  assert.deepEqual(
    await server.readData(`applicationCounts/${announcementId}`),
    {...EMPTY_COUNTS, ...counts},
  );
  return counts;
}
