import {randomBytes} from 'node:crypto';
import {Router, type Response} from 'express';
import {codeAttemptSchema} from '../../../domain/accounts/signIn';
import type {Language} from '../../../domain/language';
import {Refusal} from '../../../domain/refusal';
import {emailSchema} from '../../../domain/schemas';
import {toTurkeyClock} from '../../../domain/time';
import {parseInput} from '../../../domain/validation';
import {issueChallenge, redeemChallenge} from '../accounts/challenges';
import {findAuthUser} from '../accounts/tokens';
import {
  createContext,
  type Context,
  type PublicContext,
  type ServerDependencies,
} from '../core/context';
import {getIpAddress} from '../core/ipAddress';
import {html} from '../web/html';
import {getRequestLanguage, sendMessagePage, sendPage} from '../web/page';
import {deleteUser} from './deleteAccount';
import {
  createDeletionMail,
  DELETION_ERRORS,
  DELETION_TEXT,
} from './deletionText';

interface FormState {
  language: Language;
  /** Selects the step: absent for the address, present for the code. */
  challengeId?: string;
  errorMessage?: string;
}

function sendForm(
  response: Response,
  {language, challengeId, errorMessage}: FormState,
): void {
  const text = DELETION_TEXT[language];
  const error =
    errorMessage && html`<p class="error" role="alert">${errorMessage}</p>`;
  const fields = challengeId
    ? html`<input type="hidden" name="challengeId" value="${challengeId}" />
        <label for="code">${text.codeLabel}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required />
        ${error}
        <button class="danger">${text.confirm}</button>
        <a class="button secondary" href="?lang=${language}"
          >${text.restart}</a
        >`
    : html`<label for="email">${text.emailLabel}</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required />
        ${error}
        <button>${text.requestCode}</button>`;
  const body = html`<h1>${text.title}</h1>
    <p>${challengeId ? text.codeSent : text.introduction}</p>
    <ul class="card">
      ${text.consequences.map(consequence => html`<li>${consequence}</li>`)}
    </ul>
    <form method="post">${fields}</form>`;
  sendPage(response.status(errorMessage ? 400 : 200), {
    language,
    title: text.title,
    body,
  });
}

/** Rethrows an `error` that the form has no message for. */
function describeError(error: unknown, language: Language): string {
  const message =
    error instanceof Refusal && DELETION_ERRORS[error.code]?.[language];
  if (!message) {
    throw error;
  }
  const {retryAt} = error.params;
  return typeof retryAt === 'number'
    ? `${message} ${DELETION_TEXT[language].retryAt}: ${toTurkeyClock(retryAt).format('DD.MM.YYYY HH:mm')}`
    : message;
}

/** Reads no account, so the answer is the same for known and unknown addresses. Returns the challenge id. */
async function requestCode(
  context: PublicContext,
  email: unknown,
  language: Language,
): Promise<string> {
  const challengeId = randomBytes(20).toString('hex');
  await issueChallenge(context, {
    purpose: 'deleteAccount',
    challengeId,
    email: parseInput(emailSchema, email),
    createMail: code => createDeletionMail(language, code),
  });
  return challengeId;
}

async function redeemCode(
  context: Context,
  attempt: unknown,
): Promise<'deleted' | 'missing'> {
  const email = await redeemChallenge(
    context,
    'deleteAccount',
    parseInput(codeAttemptSchema, attempt),
  );
  const user = await findAuthUser(context.auth, {email});
  if (!user) {
    return 'missing';
  }
  await deleteUser(context, user.uid, 'web');
  return 'deleted';
}

export function createDeletionRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  router
    .route('/account/delete')
    .get((request, response) =>
      sendForm(response, {language: getRequestLanguage(request)}),
    )
    .post(async (request, response) => {
      const language = getRequestLanguage(request);
      const {email, challengeId, code} = request.body ?? {};
      const isCodeStep = typeof challengeId === 'string';
      const context = {
        ...createContext(dependencies),
        callerId: null,
        ipAddress: getIpAddress(request, dependencies.config.trustedProxyCount),
      };
      try {
        if (isCodeStep) {
          const outcome = await redeemCode(context, {challengeId, code});
          sendMessagePage(response, {
            language,
            ...DELETION_TEXT[language][outcome],
          });
        } else {
          sendForm(response, {
            language,
            challengeId: await requestCode(context, email, language),
          });
        }
      } catch (error) {
        sendForm(response, {
          language,
          challengeId: isCodeStep ? challengeId : undefined,
          errorMessage: describeError(error, language),
        });
      }
    });
  return router;
}
