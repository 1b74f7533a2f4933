import type {Attribute} from '../../domain/endorsements/types';
import {DAY_MS, HOUR_MS} from '../../domain/time';
import type {SampleUsers, SampleWorld} from './accounts';

type UserName = keyof SampleUsers;

// prettier-ignore
const SAMPLE_ENDORSEMENTS: [player: UserName, attributes: Attribute[], endorsers: UserName[]][] = [
  ['oguz', ['passer', 'dribbler', 'vision'], ['zeynep', 'emre', 'kaan', 'martiburnu']],
  ['oguz', ['passer', 'dribbler'], ['selin', 'tolga', 'cagri', 'ilker']],
  ['oguz', ['passer'], ['yigit', 'baris']],
  ['kaan', ['speed', 'dribbler'], ['oguz', 'yigit', 'selin', 'martiburnu']],
  ['kaan', ['speed'], ['burak', 'emre', 'tolga', 'cagri']],
  ['yigit', ['speed', 'stamina'], ['kaan', 'oguz', 'emre', 'ilker']],
  ['mert', ['speed'], ['arda', 'oguz', 'kaan', 'yigit', 'martiburnu']],
  ['zeynep', ['reflexes'], ['oguz', 'burak', 'selin', 'cagri']],
  ['burak', ['header', 'tackler'], ['oguz', 'tolga', 'zeynep']],
  ['cagri', ['finisher', 'header'], ['oguz', 'burak', 'ilker']],
  ['arda', ['speed', 'finisher'], ['burak', 'mert']],
];

/** Leaves one endorsement, from a two-day-old account, in the review queue. */
async function seedVoidedEndorsement({
  server,
  users,
}: SampleWorld): Promise<void> {
  server.setTime(Date.now() - 2 * DAY_MS);
  const newcomer = await server.createUser({
    email: 'sinan@example.com',
    displayName: 'Sinan Akbulut',
    age: 20,
    positions: ['FB'],
    language: 'tr',
  });
  server.setTime(Date.now());
  await newcomer.call('endorsePlayer', {
    playerId: users.kaan.id,
    attributes: ['speed', 'finisher'],
  });
}

export async function seedEndorsements(world: SampleWorld): Promise<void> {
  const {server, users} = world;
  server.setTime(Date.now() - 3 * DAY_MS);
  for (const [player, attributes, endorsers] of SAMPLE_ENDORSEMENTS) {
    for (const endorser of endorsers) {
      server.advanceTime(HOUR_MS);
      await users[endorser].call('endorsePlayer', {
        playerId: users[player].id,
        attributes,
      });
    }
  }
  await seedVoidedEndorsement(world);
}
