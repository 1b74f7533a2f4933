export function endorsePlayer(endorser, player, attributes = ['passer']) {
  return endorser.call('endorsePlayer', {playerId: player.id, attributes});
}

export function withdrawEndorsement(endorser, player) {
  return endorser.call('withdrawEndorsement', {playerId: player.id});
}

export function readEndorsement(server, endorser, player) {
  return server.readData(`profiles/${player.id}/endorsements/${endorser.id}`);
}

/** Returns the profile's points by attribute. */
export async function readPoints(server, player) {
  const {playStyle} = await server.readData(`profiles/${player.id}`);
  return Object.fromEntries(
    Object.entries(playStyle).map(([attribute, {points}]) => [
      attribute,
      points,
    ]),
  );
}
