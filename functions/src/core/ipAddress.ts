import type {IncomingMessage} from 'node:http';

/**
 * Returns the client address that the outermost trusted proxy recorded. Earlier
 * entries of X-Forwarded-For come from the client and are ignored.
 */
export function getIpAddress(
  request: IncomingMessage,
  trustedProxyCount: number,
): string {
  const forwarded = String(request.headers['x-forwarded-for'] ?? '').split(',');
  const index = Math.max(0, forwarded.length - trustedProxyCount);
  return (
    forwarded[index]?.trim() || (request.socket.remoteAddress ?? 'unknown')
  );
}
