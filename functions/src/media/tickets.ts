import {TICKET_LIFETIME_MS} from '../../../domain/media/limits';
import type {Context, TokenContext} from '../core/context';
import {areSecretsEqual, computeHmac} from '../core/crypto';

function createTicket(
  {config}: Context,
  userId: string,
  expiresAt: string,
): string {
  return [
    userId,
    expiresAt,
    computeHmac(config, 'mediaTicket', userId, expiresAt),
  ].join('.');
}

export async function getMediaTicket(
  context: TokenContext,
): Promise<{ticket: string}> {
  const expiresAt = String(context.now + TICKET_LIFETIME_MS);
  return {ticket: createTicket(context, context.callerId, expiresAt)};
}

/** Returns the user id of a genuine, unexpired `ticket`, and otherwise null. */
export function verifyTicket(context: Context, ticket: unknown): string | null {
  if (typeof ticket !== 'string') {
    return null;
  }
  const [userId = '', expiresAt = ''] = ticket.split('.');
  const isGenuine = areSecretsEqual(
    ticket,
    createTicket(context, userId, expiresAt),
  );
  return isGenuine && Number(expiresAt) > context.now ? userId : null;
}
