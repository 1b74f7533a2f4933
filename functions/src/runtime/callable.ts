import {HttpsError, type CallableRequest} from 'firebase-functions/https';
import {isTransientRefusal, Refusal} from '../../../domain/refusal';
import {getVerifiedUserId} from '../accounts/tokens';
import {createContext, type ServerDependencies} from '../core/context';
import {toRefusal} from '../core/errors';
import {getIpAddress} from '../core/ipAddress';
import {routeCommand} from './commandRouter';

const MAX_REQUEST_BYTES = 32 * 1024;

/** The app calls `api` at its own URL, behind Google's front end alone. */
const TRUSTED_PROXY_COUNT = 1;

export async function handleCallable(
  dependencies: ServerDependencies,
  {auth, data, rawRequest}: CallableRequest<unknown>,
): Promise<unknown> {
  try {
    if (rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
      throw new Refusal('requestTooLarge');
    }
    const context = {
      ...createContext(dependencies),
      callerId: auth ? getVerifiedUserId(auth.token) : null,
      ipAddress: getIpAddress(rawRequest, TRUSTED_PROXY_COUNT),
    };
    return (await routeCommand(context, data)) ?? null;
  } catch (error) {
    const refusal = toRefusal(error);
    throw new HttpsError(
      isTransientRefusal(refusal) ? 'unavailable' : 'failed-precondition',
      refusal.message,
      refusal.toData(),
    );
  }
}
