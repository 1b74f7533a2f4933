import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import {isTransientRefusal, Refusal} from '../../../domain/refusal';
import {getVerifiedUserId} from '../accounts/tokens';
import {createContext, type ServerDependencies} from '../core/context';
import {toRefusal} from '../core/errors';
import {getIpAddress} from '../core/ipAddress';
import {routeCommand} from './commandRouter';

const MAX_REQUEST_BYTES = 32 * 1024;
const MAX_NESTING_DEPTH = 10;

/** The app calls `api` at its own URL, behind Google's front end alone. */
const TRUSTED_PROXY_COUNT = 1;

async function handleCallable(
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

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (maxDepth === 0 ||
      Object.values(value).some(child => exceedsDepth(child, maxDepth - 1)))
  );
}

/** Declares `api`, an HTTP function that speaks the callable protocol. */
export function createApiFunction(
  options: HttpsOptions,
  getDependencies: () => ServerDependencies,
): HttpsFunction {
  const callable = onCall(request =>
    handleCallable(getDependencies(), request),
  );
  return onRequest(options, (request, response) => {
    // onCall decodes recursively before its handler runs, so deep nesting would
    // overflow the stack. The router refuses the null that replaces it.
    if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
      request.body = {data: null};
    }
    return callable(request, response);
  });
}
