import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../../../domain/time';
import type {Mailer} from './mailer';

/** Shorter than the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({to, subject, text}) {
      await transport.sendMail({from, to, subject, text});
    },
  };
}
