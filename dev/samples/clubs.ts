import {DAY_MS, HOUR_MS} from '../../domain/time';
import type {SampleUsers, SampleWorld} from './accounts';
import {seedAnnouncements} from './announcements';
import {CLUB_LOGOS, drawCertificate} from './clubDrawings';
import {storeDrawing} from './media';

interface SampleClub {
  name: keyof typeof CLUB_LOGOS;
  bio: string;
  roster: (keyof SampleUsers)[];
}

const SAMPLE_CLUBS: SampleClub[] = [
  {
    name: 'martiburnu',
    bio: '1974’ten beri sahilin takımı. Amatör ligde, kendi yetiştirdiğimiz oyuncularla oynuyoruz.',
    roster: ['burak', 'cagri', 'tolga', 'emre', 'ilker', 'arda', 'oguz'],
  },
  {
    name: 'camliyaka',
    bio: 'Anadolu yakasında U15’ten A takıma dört kategori. Antrenmanlar hafta içi akşam, maçlar pazar günü.',
    roster: ['baris', 'selin'],
  },
  {
    name: 'tasburc',
    bio: 'Surların dibinde bir mahalle kulübü. Bu sezon ikinci amatör kümedeyiz.',
    roster: ['kaan'],
  },
];

const ROSTER_AGE_MS = 45 * DAY_MS;
const PENDING_REQUEST_AGE_MS = 5 * HOUR_MS;

async function seedClubPage(
  {server, users}: SampleWorld,
  {name, bio, roster}: SampleClub,
): Promise<void> {
  const club = users[name];
  await club.call('editClub', {name: club.displayName, city: 'İstanbul', bio});
  await club.call('setClubLogo', {
    logoUrl: await storeDrawing(server, club, CLUB_LOGOS[name]),
  });
  for (const playerName of roster) {
    const player = users[playerName];
    await club.call('inviteToRoster', {playerId: player.id});
    await player.call('acceptRosterInvitation', {clubId: club.id});
  }
}

async function requestVerification(
  {server, users}: SampleWorld,
  name: SampleClub['name'],
): Promise<void> {
  const club = users[name];
  const url = await storeDrawing(
    server,
    club,
    drawCertificate(club.displayName),
    'document',
  );
  await club.call('submitVerification', {docUrls: [url]});
}

async function approvePendingRequests({
  server,
  users: {defne},
}: SampleWorld): Promise<void> {
  await server.db.doc(`users/${defne.id}`).update({role: 'moderator'});
  const {items} = await defne.call('listVerificationQueue', {});
  for (const {
    request: {clubId, submittedAt},
  } of items) {
    await defne.call('approveVerification', {clubId, submittedAt});
  }
}

export async function seedClubs(world: SampleWorld): Promise<void> {
  const {server, users} = world;
  server.setTime(Date.now() - ROSTER_AGE_MS);
  await server.createFollow(users.arda, users.martiburnu);
  for (const club of SAMPLE_CLUBS) {
    await seedClubPage(world, club);
  }
  await users.oguz.call('leaveRoster', {clubId: users.martiburnu.id});
  await requestVerification(world, 'martiburnu');
  await requestVerification(world, 'camliyaka');
  await approvePendingRequests(world);

  await seedAnnouncements(world);

  server.setTime(Date.now() - PENDING_REQUEST_AGE_MS);
  await requestVerification(world, 'tasburc');
  await users.camliyaka.call('inviteToRoster', {playerId: users.zeynep.id});
  server.setTime(Date.now());
}
