import {randomUUID} from 'node:crypto';
import {mkdir, readdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Mail, Mailer} from '../../functions/src/mail/mailer';
import type {Stack} from './stack';

export interface StoredMail extends Mail {
  sentAt: number;
}

const MAX_LISTED_MAILS = 50;

async function ensureMailDirectory({dataDirectory}: Stack): Promise<string> {
  const directory = path.join(dataDirectory, 'mail');
  await mkdir(directory, {recursive: true});
  return directory;
}

/** Stores each mail as a file, which every function worker and the dev page can reach. */
export function createMailboxMailer(stack: Stack): Mailer {
  return {
    async send(mail) {
      const sentAt = Date.now();
      const filePath = path.join(
        await ensureMailDirectory(stack),
        `${sentAt}-${randomUUID()}`,
      );
      await writeFile(filePath, JSON.stringify({...mail, sentAt}));
      await rename(filePath, `${filePath}.json`);
    },
  };
}

/** Returns the latest mails, newest first. */
export async function readMailbox(stack: Stack): Promise<StoredMail[]> {
  const directory = await ensureMailDirectory(stack);
  const names = (await readdir(directory))
    .filter(name => name.endsWith('.json'))
    .sort()
    .slice(-MAX_LISTED_MAILS)
    .reverse();
  return Promise.all(
    names.map(async name =>
      JSON.parse(await readFile(path.join(directory, name), 'utf8')),
    ),
  );
}
