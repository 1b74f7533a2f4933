import {DAY_MS} from '../../../domain/time';
import type {Context} from '../core/context';
import type {Writer} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import type {Mail} from './mailer';

/** Mail that could not be sent within this time is dropped. */
export const MAIL_LIFETIME_MS = 2 * DAY_MS;

export const mailJob: JobDefinition<{mail: Mail; expiresAt: number}> = {
  kind: 'sendMail',
  async runPage({mailer, now}, {mail, expiresAt}) {
    if (now < expiresAt) {
      await mailer.send(mail);
    }
    return null;
  },
};

/** Sends `mail` after `writer` commits. Erasing the user `ownerId` cancels it. */
export function enqueueMail(
  context: Context,
  writer: Writer,
  mail: Mail,
  ownerId: string,
): void {
  const expiresAt = context.now + MAIL_LIFETIME_MS;
  enqueueJob(context, writer, mailJob, {mail, expiresAt}, {ownerId});
}
