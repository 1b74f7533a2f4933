import {DAY_MS} from '../../domain/time';
import type {LocalServer, LocalUser, UserOptions} from '../server/localServer';

interface SampleAccount extends UserOptions {
  email: string;
  displayName: string;
  /** Listed on the dev page. Accounts without it only fill the world. */
  description?: string;
}

function definePlayer(
  name: string,
  displayName: string,
  age: number,
  positions: UserOptions['positions'],
  options?: Partial<SampleAccount>,
): SampleAccount {
  return {
    email: `${name}@example.com`,
    displayName,
    age,
    positions,
    ...options,
  };
}

function defineClub(
  name: string,
  displayName: string,
  description?: string,
): SampleAccount {
  return definePlayer(name, displayName, 44, [], {
    accountType: 'club',
    description,
  });
}

export const SAMPLE_ACCOUNTS = {
  burak: definePlayer('burak', 'Burak Şahin', 29, ['CB', 'DM'], {
    description: 'organises matches',
  }),
  oguz: definePlayer('oguz', 'Oğuz Sarıtaş', 24, ['AM', 'CM', 'W'], {
    description: 'player',
  }),
  zeynep: definePlayer('zeynep', 'Zeynep Çelik', 26, ['GK'], {
    description: 'goalkeeper',
  }),
  arda: definePlayer('arda', 'Arda Gündüz', 16, ['W', 'ST'], {
    description: 'player, aged 16',
  }),
  martiburnu: defineClub('martiburnu', 'Martıburnu SK', 'club'),
  tasburc: defineClub('tasburc', 'Taşburç İdman', 'unverified club'),
  defne: definePlayer('defne', 'Defne Aksoy', 33, ['FB'], {
    description: 'moderator',
  }),
  camliyaka: defineClub('camliyaka', 'Çamlıyaka Gençlik'),
  emre: definePlayer('emre', 'Emre Yıldız', 27, ['CM']),
  kaan: definePlayer('kaan', 'Kaan Erdoğdu', 21, ['W']),
  selin: definePlayer('selin', 'Selin Aydoğan', 25, ['W', 'AM']),
  tolga: definePlayer('tolga', 'Tolga Işık', 31, ['DM', 'CB']),
  cagri: definePlayer('cagri', 'Çağrı Öztürk', 28, ['ST']),
  ilker: definePlayer('ilker', 'İlker Doğan', 34, ['ST'], {city: 'Kocaeli'}),
  yigit: definePlayer('yigit', 'Yiğit Özgür', 19, ['W', 'FB']),
  baris: definePlayer('baris', 'Barış Ünlü', 23, ['FB', 'W'], {city: 'Ankara'}),
  umut: definePlayer('umut', 'Umut Güler', 22, ['GK'], {city: 'İzmir'}),
  mert: definePlayer('mert', 'Mert Çakır', 17, ['W']),
};

export type SampleUsers = Record<keyof typeof SAMPLE_ACCOUNTS, LocalUser>;

export interface SampleWorld {
  server: LocalServer;
  users: SampleUsers;
}

const ACCOUNT_AGE_MS = 60 * DAY_MS;

export async function seedAccounts(server: LocalServer): Promise<SampleWorld> {
  server.setTime(Date.now() - ACCOUNT_AGE_MS);
  const entries = await Promise.all(
    Object.entries(SAMPLE_ACCOUNTS).map(async ([name, account]) => [
      name,
      await server.createUser({...account, language: 'tr'}),
    ]),
  );
  server.setTime(Date.now());
  return {server, users: Object.fromEntries(entries)};
}
