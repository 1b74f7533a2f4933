import type {Position} from '../../domain/profiles/positions';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  toTimestamp,
  toTurkeyDate,
} from '../../domain/time';
import {generateId} from '../server/localServer';
import type {SampleUsers, SampleWorld} from './accounts';

type UserName = keyof SampleUsers;

interface SampleAnnouncement {
  club: UserName;
  position: Position;
  description: string;
  ageDays: number;
  applicants: UserName[];
  shortlisted?: UserName[];
  offered?: UserName;
  isClosed?: boolean;
}

const SAMPLE_ANNOUNCEMENTS: SampleAnnouncement[] = [
  {
    club: 'tasburc',
    position: 'W',
    description: 'Devre arası için hızlı bir kanat oyuncusu arıyoruz.',
    ageDays: 24,
    applicants: ['oguz', 'yigit'],
    isClosed: true,
  },
  {
    club: 'martiburnu',
    position: 'CM',
    description:
      'Oyunu iki yönlü oynayan bir merkez orta saha arıyoruz. Antrenmanlar salı ve perşembe akşamı, lisans masrafı kulüpten.',
    ageDays: 12,
    applicants: ['oguz', 'selin', 'yigit', 'mert'],
    shortlisted: ['oguz', 'selin'],
    offered: 'oguz',
  },
  {
    club: 'camliyaka',
    position: 'DM',
    description:
      'A takıma savunmanın önünde top kazanan, ilk pası temiz bir ön libero lazım. Amatör lig deneyimi tercih sebebi.',
    ageDays: 5,
    applicants: ['oguz', 'tolga'],
    shortlisted: ['oguz'],
  },
  {
    club: 'martiburnu',
    position: 'GK',
    description:
      'Kalecimiz sezonu kapattı. Yan toplarda güvenli, ayağı düzgün bir kaleci arıyoruz. Kaleci antrenörümüz var.',
    ageDays: 3,
    applicants: ['zeynep', 'umut'],
  },
  {
    club: 'camliyaka',
    position: 'W',
    description:
      'Sol ayaklı, bire birde adam geçen bir kanat arıyoruz. U18 yaş grubundan başvurulara da açığız.',
    ageDays: 2,
    applicants: ['kaan'],
  },
  {
    club: 'tasburc',
    position: 'ST',
    description:
      'Sırtı dönük oynayabilen bir santrfor arıyoruz. Haftada iki antrenman, cumartesi maç.',
    ageDays: 1,
    applicants: [],
  },
];

const OFFER_AGE_MS = 4 * HOUR_MS;
const TRIAL_DAYS_AHEAD = 5;

async function seedAnnouncement(
  {server, users}: SampleWorld,
  sample: SampleAnnouncement,
): Promise<void> {
  const club = users[sample.club];
  const {position, description} = sample;
  const announcementId = generateId();
  const createdAt = Date.now() - sample.ageDays * DAY_MS;
  server.setTime(createdAt);
  await club.call('createAnnouncement', {
    announcementId,
    position,
    description,
    city: 'İstanbul',
  });

  for (const name of sample.applicants) {
    server.setTime(createdAt + DAY_MS);
    const {applicationId} = await users[name].call('applyToAnnouncement', {
      announcementId,
    });
    if (sample.shortlisted?.includes(name)) {
      server.advanceTime(2 * DAY_MS);
      await club.call('shortlistApplication', {applicationId});
    }
    if (sample.offered === name) {
      server.setTime(Date.now() - OFFER_AGE_MS);
      await club.call('makeOffer', {
        applicationId,
        trialAt: toTimestamp(
          addDays(toTurkeyDate(Date.now()), TRIAL_DAYS_AHEAD),
          '19:30',
        ),
        trialPlace: 'Martıburnu Sahil Tesisleri',
        note: 'Kramponunu getir, formayı biz veriyoruz.',
      });
    }
  }
  if (sample.isClosed) {
    server.advanceTime(7 * DAY_MS);
    await club.call('closeAnnouncement', {announcementId});
  }
}

export async function seedAnnouncements(world: SampleWorld): Promise<void> {
  for (const sample of SAMPLE_ANNOUNCEMENTS) {
    await seedAnnouncement(world, sample);
  }
}
