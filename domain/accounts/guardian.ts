import {Refusal} from '../refusal';
import {DAY_MS} from '../time';

export const CONSENT_LINK_LIFETIME_MS = 7 * DAY_MS;

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the mailbox that a lower-case `email` delivers to, without "+tag" or Gmail's dots. */
export function toCanonicalEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const [name = ''] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

export function assertGuardianIsNotChild(
  guardianEmail: string,
  childEmail: string,
): void {
  if (toCanonicalEmail(guardianEmail) === toCanonicalEmail(childEmail)) {
    throw new Refusal('guardianEmailIsOwn', {}, 'guardianEmail');
  }
}
