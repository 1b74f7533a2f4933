import {getCurrentSeason} from '../../domain/profiles/career';
import type {ProfileDetails} from '../../domain/profiles/details';
import {DAY_MS} from '../../domain/time';
import {writeCareer, writeProfileDetails} from '../server/profiles';
import type {SampleUsers, SampleWorld} from './accounts';

type UserName = keyof SampleUsers;
type SampleSeason = [
  clubName: string,
  matches: number,
  goals: number,
  assists: number,
];

interface SampleProfile extends Partial<ProfileDetails> {
  name: UserName;
  /** One row per season, from the current one backwards. */
  seasons: SampleSeason[];
}

const YEAR_MS = 365 * DAY_MS;

// prettier-ignore
const SAMPLE_PROFILES: SampleProfile[] = [
  {name: 'oguz', foot: 'left', heightCm: 178, weightKg: 72, availability: ['weekday_evening', 'weekend'], bio: 'Gol atmak güzel, attırmak daha güzel.', seasons: [['Koşuyolu Dostluk', 11, 5, 8], ['Koşuyolu Dostluk', 24, 9, 13], ['Çamlıyaka Gençlik', 19, 4, 7]]},
  {name: 'burak', foot: 'right', heightCm: 186, weightKg: 84, availability: ['weekday_evening'], bio: 'Altı yıldır her hafta Fikirtepe’de maç kuruyorum. Geç kalan kaleye geçer.', seasons: [['Martıburnu SK', 12, 1, 0], ['Martıburnu SK', 26, 3, 1], ['Martıburnu SK', 22, 2, 2], ['Taşburç İdman', 18, 0, 1]]},
  {name: 'zeynep', foot: 'right', heightCm: 176, weightKg: 66, availability: ['weekday_evening', 'weekend'], bio: 'Kaleci arıyorsanız eldivenler çantada. Anadolu yakasında her sahaya gelirim.', seasons: [['Kuzguncuk Kadın FK', 9, 0, 1], ['Kuzguncuk Kadın FK', 18, 0, 2]]},
  {name: 'arda', foot: 'right', heightCm: 171, weightKg: 60, availability: ['weekend'], bio: 'Okul takımında sağ kanadım. Bu sezon Martıburnu altyapısına girdim.', seasons: [['Martıburnu SK', 7, 6, 3], ['Lise takımı', 12, 8, 4]]},
  {name: 'mert', foot: 'both', heightCm: 174, weightKg: 64, availability: ['weekend'], bio: 'İki kanatta da oynarım.', seasons: [['Lise takımı', 8, 4, 6]]},
  {name: 'defne', foot: 'left', heightCm: 168, weightKg: 59, availability: ['weekend'], bio: 'Sol bek. Bindirmeyi severim, geri dönmeyi de unutmam.', seasons: []},
  {name: 'emre', foot: 'right', heightCm: 180, weightKg: 76, availability: ['weekday_evening'], bio: 'Gündüz muhasebe, akşam orta saha. Frikikler bende.', seasons: [['Martıburnu SK', 10, 3, 4], ['Koşuyolu Dostluk', 20, 5, 6]]},
  {name: 'kaan', foot: 'left', heightCm: 175, weightKg: 68, availability: ['weekday_evening', 'weekend'], bio: 'Sol kanat. Önüme atın, yetişirim.', seasons: [['Taşburç İdman', 12, 7, 5], ['Taşburç İdman', 21, 10, 9]]},
  {name: 'selin', foot: 'both', heightCm: 166, weightKg: 57, availability: ['weekday_evening'], bio: 'Göztepe’de karma maçlar kuruyorum. Yeni başlayanlara da yer var.', seasons: [['Kuzguncuk Kadın FK', 9, 6, 4]]},
  {name: 'tolga', foot: 'right', heightCm: 183, weightKg: 82, availability: ['weekday_evening'], bio: 'Topu kazanır, en yakındakine veririm.', seasons: [['Martıburnu SK', 10, 0, 2], ['Çamlıyaka Gençlik', 23, 1, 3]]},
  {name: 'cagri', foot: 'right', heightCm: 188, weightKg: 85, availability: ['weekend'], bio: 'Ortayı kesin, gerisini düşünmeyin.', seasons: [['Martıburnu SK', 12, 11, 2], ['Martıburnu SK', 25, 19, 4]]},
  {name: 'ilker', foot: 'right', heightCm: 181, weightKg: 86, availability: ['weekend'], bio: 'Lisansı bıraktım, golü bırakmadım.', seasons: []},
  {name: 'yigit', foot: 'right', heightCm: 177, weightKg: 69, availability: ['weekday_evening', 'weekend'], bio: 'Üniversite birinci sınıf. Düzenli oynayacağım bir kulüp arıyorum.', seasons: [['Üniversite takımı', 6, 2, 3], ['Lise takımı', 14, 9, 5]]},
  {name: 'baris', foot: 'right', heightCm: 179, weightKg: 73, availability: ['weekend'], bio: 'Sağ çizgi baştan sona benim.', seasons: [['Çamlıyaka Gençlik', 11, 1, 5], ['Ayrancı Gücü', 20, 2, 6]]},
  {name: 'umut', foot: 'left', heightCm: 190, weightKg: 83, availability: ['weekday_evening'], bio: 'Penaltıda köşeyi bilirim.', seasons: [['Bostanlı Körfez', 12, 0, 0]]},
];

// prettier-ignore
const SAMPLE_FOLLOWS: [follower: UserName, followees: UserName[]][] = [
  ['burak', ['oguz', 'zeynep', 'emre', 'tolga', 'cagri', 'selin', 'arda', 'martiburnu']],
  ['oguz', ['burak', 'zeynep', 'emre', 'kaan', 'selin', 'cagri', 'martiburnu']],
  ['zeynep', ['oguz', 'burak', 'selin', 'emre', 'umut']],
  ['arda', ['burak', 'oguz', 'emre', 'mert']],
  ['mert', ['arda', 'oguz', 'martiburnu']],
  ['defne', ['selin', 'zeynep', 'oguz', 'emre']],
  ['emre', ['oguz', 'burak']],
  ['kaan', ['oguz', 'yigit', 'tasburc']],
  ['selin', ['zeynep', 'oguz', 'defne']],
  ['tolga', ['burak', 'martiburnu']],
  ['cagri', ['oguz', 'martiburnu']],
  ['yigit', ['kaan', 'martiburnu', 'camliyaka']],
  ['martiburnu', ['oguz', 'burak', 'cagri', 'kaan', 'emre']],
  ['tasburc', ['kaan', 'yigit', 'emre']],
];

async function seedProfile(
  {server, users}: SampleWorld,
  {name, seasons, ...details}: SampleProfile,
): Promise<void> {
  const career = seasons.map(([clubName, matches, goals, assists], index) => ({
    clubName,
    clubId:
      Object.values(users).find(({displayName}) => displayName === clubName)
        ?.id ?? null,
    season: getCurrentSeason(server.getTime() - index * YEAR_MS),
    matches,
    goals,
    assists,
  }));
  await writeProfileDetails(server, users[name], details);
  await writeCareer(server, users[name], career);
}

export async function seedProfiles(world: SampleWorld): Promise<void> {
  const {server, users} = world;
  await Promise.all(
    SAMPLE_PROFILES.map(profile => seedProfile(world, profile)),
  );
  await Promise.all(
    SAMPLE_FOLLOWS.flatMap(([follower, followees]) =>
      followees.map(followee =>
        server.createFollow(users[follower], users[followee]),
      ),
    ),
  );
}
