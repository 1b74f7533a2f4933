import {Router, type ErrorRequestHandler, type Request} from 'express';
import {z} from 'zod/v3';
import {MEDIA_KINDS} from '../../../domain/media/types';
import {toMediaUrl} from '../../../domain/media/urls';
import {isTransientRefusal, Refusal} from '../../../domain/refusal';
import type {RefusalCode} from '../../../domain/refusalCodes';
import {parseInput} from '../../../domain/validation';
import {getVerifiedUserId} from '../accounts/tokens';
import {createContext, type ServerDependencies} from '../core/context';
import {toRefusal} from '../core/errors';
import {resolveMediaUrl} from './access';
import {verifyTicket} from './tickets';
import {createUpload, discardUpload} from './uploads';

const STATUS_BY_REFUSAL: Partial<Record<RefusalCode, number>> = {
  unauthenticated: 401,
  fileTooLarge: 413,
  rateLimited: 429,
};

async function authenticateRequest(
  {auth}: ServerDependencies,
  request: Request,
): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const userId = await auth
    .verifyIdToken(idToken)
    .then(getVerifiedUserId, () => null);
  if (userId === null) {
    throw new Refusal('unauthenticated');
  }
  return userId;
}

/** Cloud Functions buffers the body as `rawBody`, which is absent for an empty request. */
function getRawBody(request: Request): Buffer {
  return 'rawBody' in request && Buffer.isBuffer(request.rawBody)
    ? request.rawBody
    : Buffer.alloc(0);
}

const sendRefusal: ErrorRequestHandler = (error, _request, response, _next) => {
  const refusal = toRefusal(error);
  const defaultStatus = isTransientRefusal(refusal) ? 503 : 400;
  response
    .status(STATUS_BY_REFUSAL[refusal.code] ?? defaultStatus)
    .json({refusal: refusal.toData()});
};

export function createMediaRouter(dependencies: ServerDependencies): Router {
  return Router()
    .post('/uploads', async (request, response) => {
      const upload = await createUpload(createContext(dependencies), {
        ownerId: await authenticateRequest(dependencies, request),
        kind: parseInput(z.enum(MEDIA_KINDS), request.query.kind),
        bytes: getRawBody(request),
      });
      response.status(201).json(upload);
    })
    .delete('/uploads/:mediaId', async (request, response) => {
      const ownerId = await authenticateRequest(dependencies, request);
      await discardUpload(
        createContext(dependencies),
        ownerId,
        toMediaUrl(request.params.mediaId),
      );
      response.json({});
    })
    .use('/uploads', sendRefusal)
    .get('/media/:mediaId', async (request, response) => {
      const context = createContext(dependencies);
      const viewerId = verifyTicket(context, request.query.ticket);
      const signedUrl = await resolveMediaUrl(
        context,
        viewerId,
        toMediaUrl(request.params.mediaId),
      );
      response.set({'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'});
      if (signedUrl === null) {
        response.sendStatus(404);
      } else {
        response.redirect(signedUrl);
      }
    });
}
