import type {CommandInput} from '../../domain/commands';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
  toTurkeyDate,
} from '../../domain/time';
import type {SampleUsers, SampleWorld} from './accounts';

type UserName = keyof SampleUsers;

interface SampleMatch {
  id: string;
  organiser: UserName;
  /** Days from the next time that the clock shows `time`. */
  dayOffset: number;
  time: string;
  /** District, neighbourhood and address. */
  venue: [string, string, string];
  details: Partial<CommandInput<'createMatch'>> & {missingCount: number};
  approved?: UserName[];
  pending?: UserName[];
}

/** The organiser is Burak. Oğuz and Tolga are approved. */
export const SAMPLE_MATCH_ID = 'sampleFikirtepe';

const FIKIRTEPE: SampleMatch['venue'] = [
  'Kadıköy',
  'Fikirtepe',
  'Yıldıztepe Halı Saha, Çınarlı Sk. 14',
];
const KOSUYOLU: SampleMatch['venue'] = [
  'Kadıköy',
  'Koşuyolu',
  'Koru Spor Tesisi, Ihlamur Sk. 3',
];

// prettier-ignore
const SAMPLE_MATCHES: SampleMatch[] = [
  {id: 'samplePlayed', organiser: 'oguz', dayOffset: -5, time: '21:00', venue: KOSUYOLU, details: {missingCount: 9, keeperCount: 1, teamSize: 7, fee: 200}, approved: ['zeynep', 'burak', 'emre', 'kaan', 'selin', 'tolga', 'cagri', 'ilker', 'yigit']},
  {id: SAMPLE_MATCH_ID, organiser: 'burak', dayOffset: 0, time: '21:00', venue: FIKIRTEPE, details: {missingCount: 4, keeperCount: 1, teamSize: 7, level: 'intermediate', fee: 250, note: 'Tempo orta, yelekler bizden. Isınmak için 15 dakika önce sahada olalım.'}, approved: ['oguz', 'tolga'], pending: ['zeynep', 'emre', 'kaan']},
  {id: 'sampleGoztepe', organiser: 'selin', dayOffset: 0, time: '20:00', venue: ['Kadıköy', 'Göztepe', 'Park Arena, Tütüncü Sk. 8'], details: {missingCount: 2, teamSize: 6, level: 'casual', note: 'Karma oynuyoruz, herkes gelebilir.'}, approved: ['defne']},
  {id: 'sampleKosuyolu', organiser: 'emre', dayOffset: 0, time: '22:00', venue: KOSUYOLU, details: {missingCount: 3, fee: 200}, approved: ['yigit', 'cagri']},
  {id: 'sampleBostanci', organiser: 'tolga', dayOffset: 0, time: '23:45', venue: ['Kadıköy', 'Bostancı', 'Sahil Halı Saha, İskele Yolu 21'], details: {missingCount: 4, level: 'competitive'}},
  {id: 'sampleAltunizade', organiser: 'cagri', dayOffset: 0, time: '20:30', venue: ['Üsküdar', 'Altunizade', 'Tepe Spor Kompleksi, Erguvan Sk. 5'], details: {missingCount: 3, teamSize: 8}},
  {id: 'sampleCengelkoy', organiser: 'ilker', dayOffset: 1, time: '22:00', venue: ['Üsküdar', 'Çengelköy', 'Boğaz Halı Saha, Bostan Sk. 2'], details: {missingCount: 1}, approved: ['kaan']},
  {id: 'sampleIcerenkoy', organiser: 'kaan', dayOffset: 1, time: '19:00', venue: ['Ataşehir', 'İçerenköy', 'Yeşilvadi Tesisleri, Okul Cd. 40'], details: {missingCount: 1, keeperCount: 1, fee: 0, note: 'Kaleciden ücret almıyoruz.'}},
  {id: 'sampleErenkoy', organiser: 'mert', dayOffset: 1, time: '17:00', venue: ['Kadıköy', 'Erenköy', 'Gençlik Parkı sahası, İstasyon Cd. 12'], details: {missingCount: 3, teamSize: 5, note: 'Lise takımıyız.'}, pending: ['arda']},
  {id: 'sampleLevent', organiser: 'yigit', dayOffset: 3, time: '21:30', venue: ['Beşiktaş', 'Levent', 'Çarşı Halı Saha, Karanfil Sk. 17'], details: {missingCount: 2}, pending: ['oguz']},
  {id: 'sampleAyranci', organiser: 'baris', dayOffset: 0, time: '21:00', venue: ['Çankaya', 'Ayrancı', 'Vadi Halı Saha, Meneviş Sk. 9'], details: {missingCount: 2, city: 'Ankara'}},
  {id: 'sampleBostanli', organiser: 'umut', dayOffset: 0, time: '22:00', venue: ['Karşıyaka', 'Bostanlı', 'Körfez Arena, Vapur Sk. 6'], details: {missingCount: 3, city: 'İzmir'}},
];

async function seedMatch(
  {users}: SampleWorld,
  sample: SampleMatch,
): Promise<void> {
  const {id: matchId, approved = [], pending = []} = sample;
  const today = toTurkeyDate(Date.now());
  const isTimeAhead =
    toTimestamp(today, sample.time) > Date.now() + 10 * MINUTE_MS;
  const date = addDays(today, sample.dayOffset + (isTimeAhead ? 0 : 1));
  const organiser = users[sample.organiser];
  const [district, neighbourhood, addressPrivate] = sample.venue;
  await organiser.call('createMatch', {
    matchId,
    startsAt: toTimestamp(date, sample.time),
    city: 'İstanbul',
    district,
    neighbourhood,
    addressPrivate,
    ...sample.details,
  });
  for (const name of [...approved, ...pending]) {
    await users[name].call('respondToMatch', {
      matchId,
      isKeeper: name === 'zeynep',
    });
  }
  for (const name of approved) {
    await organiser.call('approveResponse', {
      matchId,
      playerId: users[name].id,
    });
  }
}

export async function seedMatches(world: SampleWorld): Promise<void> {
  const {server} = world;
  for (const sample of SAMPLE_MATCHES) {
    server.setTime(
      Date.now() - HOUR_MS + Math.min(0, sample.dayOffset) * DAY_MS,
    );
    await seedMatch(world, sample);
  }
  server.setTime(Date.now());
  await server.runSweep();
}
