import {isMinorAt} from '../../../domain/age';
import type {Language} from '../../../domain/language';
import type {Context} from '../core/context';
import {readDocuments, type Writer} from '../core/firestore';
import {enqueueJob, type JobDefinition} from '../core/jobs';
import type {MailContent} from '../mail/mailer';
import {MAIL_LIFETIME_MS} from '../mail/mailQueue';
import {getProfileRef} from '../profiles/store';
import {getAccountRef, getGuardianRef} from './store';

export type LocalizedMail = Record<Language, MailContent>;

const PLAYER_LABEL = {tr: 'Oyuncu', en: 'Player'};

export const guardianMailJob: JobDefinition<{
  childId: string;
  content: LocalizedMail;
  expiresAt: number;
}> = {
  kind: 'sendGuardianMail',
  async runPage({db, mailer, now}, {childId, content, expiresAt}) {
    if (expiresAt <= now) {
      return null;
    }
    const [account, profile, guardian] = await readDocuments(db, [
      getAccountRef(db, childId),
      getProfileRef(db, childId),
      getGuardianRef(db, childId),
    ]);
    if (account && profile && guardian && isMinorAt(account.birthDate, now)) {
      const {subject, text} = content[guardian.language];
      await mailer.send({
        to: guardian.guardianContact,
        subject,
        text: `${PLAYER_LABEL[guardian.language]}: ${profile.displayName}\n\n${text}`,
      });
    }
    return null;
  },
};

/** Mails `content`, under the child's name, to the guardian. Does nothing for an adult. */
export function enqueueGuardianMail(
  context: Context,
  writer: Writer,
  childId: string,
  content: LocalizedMail,
): void {
  enqueueJob(
    context,
    writer,
    guardianMailJob,
    {childId, content, expiresAt: context.now + MAIL_LIFETIME_MS},
    {ownerId: childId},
  );
}
