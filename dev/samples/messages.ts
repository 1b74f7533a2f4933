import type {PresetKey} from '../../domain/messages/types';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time';
import {generateId} from '../server/localServer';
import type {SampleUsers, SampleWorld} from './accounts';
import {SAMPLE_MATCH_ID} from './matches';

type UserName = keyof SampleUsers;
type SampleLine = [sender: UserName, text: string];

interface SampleRequest {
  from: UserName;
  to: UserName;
  presetKey: PresetKey;
  ageMs: number;
  /** A request with lines is accepted. */
  lines?: SampleLine[];
}

const LINE_INTERVAL_MS = 3 * MINUTE_MS;
const MATCH_CHAT_AGE_MS = 30 * MINUTE_MS;

const MATCH_LINES: SampleLine[] = [
  ['burak', 'Hoş geldiniz! 20:45’te sahada olalım.'],
  ['tolga', 'Zemin nasıl, krampon olur mu?'],
  ['burak', 'Yasak, halı saha ayakkabısı getir.'],
  ['oguz', 'Söğütlüçeşme’den arabayla geçiyorum, yerim var.'],
  ['burak', 'Harika. Kaybeden çayları öder.'],
  ['tolga', 'Beni de al Oğuz. Topu ben getiriyorum.'],
];

const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    from: 'zeynep',
    to: 'oguz',
    presetKey: 'availableThisWeek',
    ageMs: 3 * DAY_MS,
    lines: [
      ['oguz', 'Perşembe dışında her akşam olur.'],
      ['zeynep', 'Süper. Maçtan önce yarım saat şut çalışalım mı?'],
      ['oguz', 'Olur, frikikleri de deneriz 🧤'],
    ],
  },
  {
    from: 'burak',
    to: 'oguz',
    presetKey: 'playTogether',
    ageMs: DAY_MS,
    lines: [
      ['oguz', 'Varım abi. Geçen haftaki gibi 7’ye 7 mi?'],
      ['burak', 'Aynen, 1-3-2-1 dizileceğiz. Forvet arkası senin.'],
      ['burak', 'İlanı açınca “Geliyorum” demeyi unutma.'],
    ],
  },
  {
    from: 'emre',
    to: 'burak',
    presetKey: 'availableThisWeek',
    ageMs: 5 * HOUR_MS,
    lines: [
      ['burak', 'Hafta sonu boşum. Kaç eksiğiniz var?'],
      ['emre', 'Bir stoper lazım, aklıma ilk sen geldin.'],
    ],
  },
  {from: 'ilker', to: 'oguz', presetKey: 'availableThisWeek', ageMs: DAY_MS},
  {from: 'camliyaka', to: 'oguz', presetKey: 'trial', ageMs: 2 * HOUR_MS},
  {from: 'yigit', to: 'burak', presetKey: 'playTogether', ageMs: HOUR_MS},
  {from: 'selin', to: 'oguz', presetKey: 'playTogether', ageMs: 8 * MINUTE_MS},
];

async function sendLines(
  {server, users}: SampleWorld,
  conversationId: string,
  lines: SampleLine[],
): Promise<void> {
  for (const [sender, text] of lines) {
    server.advanceTime(LINE_INTERVAL_MS);
    await users[sender].call('sendMessage', {
      conversationId,
      messageId: generateId(),
      text,
    });
  }
}

export async function seedMessages(world: SampleWorld): Promise<void> {
  const {server, users} = world;
  for (const {from, to, presetKey, ageMs, lines} of SAMPLE_REQUESTS) {
    server.setTime(Date.now() - ageMs);
    await users[from].call('sendMessageRequest', {
      toId: users[to].id,
      presetKey,
    });
    if (lines) {
      const {conversationId} = await users[to].call('acceptMessageRequest', {
        fromId: users[from].id,
      });
      await sendLines(world, conversationId, lines);
    }
  }
  server.setTime(Date.now() - MATCH_CHAT_AGE_MS);
  await sendLines(world, SAMPLE_MATCH_ID, MATCH_LINES);
  server.setTime(Date.now());
}
