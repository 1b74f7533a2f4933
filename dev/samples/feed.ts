import {readFile} from 'node:fs/promises';
import type {ShareKind} from '../../domain/feed/types';
import {HOUR_MS, MINUTE_MS} from '../../domain/time';
import {getLikeRef} from '../../functions/src/feed/store';
import {generateId} from '../server/localServer';
import type {SampleUsers, SampleWorld} from './accounts';
import {storeUpload} from './media';

type SampleName = keyof SampleUsers;

interface SampleShare {
  author: SampleName;
  ageHours: number;
  text: string;
  /** A file in dev/samples/assets. */
  fileName?: string;
  likedBy: SampleName[];
  comments?: [SampleName, string][];
}

const COMMENT_INTERVAL_MS = 2 * MINUTE_MS;

const SAMPLE_SHARES: SampleShare[] = [
  {
    author: 'burak',
    ageHours: 0.2,
    text: '3–0 geriden gelip 5–4 aldık. Baklavalar karşı takımdan, emeği geçen herkese helal olsun.',
    fileName: 'team.jpg',
    likedBy: ['oguz', 'zeynep', 'emre', 'kaan', 'selin', 'tolga', 'cagri'],
    comments: [
      ['emre', 'İkinci yarı bambaşka bir takımdık.'],
      ['zeynep', 'Son dakikadaki kurtarışı unutmayalım lütfen.'],
      ['oguz', 'Haftaya aynı saat, rövanş istiyorlar.'],
    ],
  },
  {
    author: 'zeynep',
    ageHours: 1.1,
    text: 'Üç ay sonra ilk antrenman. Eldivenleri özlemişim.',
    likedBy: ['burak', 'selin', 'umut', 'defne'],
    comments: [['selin', 'Hoş geldin kaptan, kale sensiz olmuyordu.']],
  },
  {
    author: 'oguz',
    ageHours: 3,
    text: 'Son dakika, sol ayak, tam doksana.',
    fileName: 'goal.mp4',
    likedBy: ['burak', 'arda', 'emre', 'yigit', 'martiburnu'],
    comments: [['emre', 'Asist kimden, onu da yaz.']],
  },
  {
    author: 'martiburnu',
    ageHours: 9,
    text: 'İkinci devre hazırlıkları başladı. Açık mevkiler için ilanlarımıza göz atın.',
    likedBy: ['oguz', 'kaan'],
  },
  {
    author: 'arda',
    ageHours: 22,
    text: 'Okul turnuvasında finale kaldık. İki gol, bir asist.',
    fileName: 'shot.jpg',
    likedBy: ['mert', 'oguz'],
    comments: [['mert', 'Finalde görüşürüz!']],
  },
  {
    author: 'emre',
    ageHours: 50,
    text: 'Haftalardır çalıştığım vuruş sonunda maçta geldi. Asist için sağ ol Oğuz!',
    likedBy: ['oguz', 'burak'],
  },
];

function getShareKind(fileName: string | undefined): ShareKind {
  if (fileName === undefined) {
    return 'text';
  }
  return fileName.endsWith('.mp4') ? 'video' : 'photo';
}

async function seedShare(
  {server, users}: SampleWorld,
  {author, ageHours, text, fileName, likedBy, comments = []}: SampleShare,
): Promise<void> {
  server.setTime(Date.now() - ageHours * HOUR_MS);
  const shareId = generateId();
  const kind = getShareKind(fileName);
  const mediaUrl =
    kind === 'text'
      ? null
      : await storeUpload(
          server,
          users[author],
          await readFile(`dev/samples/assets/${fileName}`),
          kind,
        );
  await users[author].call('createShare', {shareId, kind, text, mediaUrl});
  for (const name of likedBy) {
    const like = {shareId, userId: users[name].id};
    await getLikeRef(server.db, like).set(like);
  }
  for (const [name, commentText] of comments) {
    server.advanceTime(COMMENT_INTERVAL_MS);
    await users[name].call('addComment', {
      commentId: generateId(),
      shareId,
      text: commentText,
    });
  }
}

export async function seedFeed(world: SampleWorld): Promise<void> {
  for (const share of SAMPLE_SHARES) {
    await seedShare(world, share);
  }
  world.server.setTime(Date.now());
}
