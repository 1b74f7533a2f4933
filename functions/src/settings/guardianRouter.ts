import {Router, type Request, type Response} from 'express';
import type {Language} from '../../../domain/language';
import {
  isConfirmationWord,
  type ConfirmedAction,
} from '../../../domain/settings/confirmation';
import {resolveGuardianLink} from '../accounts/guardianLinks';
import {
  createContext,
  type Context,
  type ServerDependencies,
} from '../core/context';
import {html, type Html} from '../web/html';
import {getRequestLanguage, sendMessagePage, sendPage} from '../web/page';
import {applyGuardianAction} from './guardianActions';
import {GUARDIAN_TEXT} from './guardianText';

type GuardianRequest = Request<{token: string}>;

function renderActionForm(
  language: Language,
  action: ConfirmedAction,
  hasError: boolean,
): Html {
  const text = GUARDIAN_TEXT[language];
  const {heading, description, label, button} = text[action];
  return html`<form method="post">
    <h2>${heading}</h2>
    <p>${description}</p>
    <input type="hidden" name="action" value="${action}" />
    <label for="${action}">${label}</label>
    <input
      id="${action}"
      name="confirmation"
      autocomplete="off"
      autocapitalize="characters"
      required />
    ${hasError && html`<p class="error" role="alert">${text.confirmationError}</p>`}
    <button class="${action === 'delete' ? 'danger' : 'secondary'}">
      ${button}
    </button>
  </form>`;
}

function sendInvalidLink(response: Response, language: Language): void {
  sendMessagePage(response.status(410), {
    language,
    ...GUARDIAN_TEXT[language].invalid,
  });
}

async function sendForms(
  context: Context,
  request: GuardianRequest,
  response: Response,
  unconfirmedAction?: ConfirmedAction,
): Promise<void> {
  const language = getRequestLanguage(request);
  const target = await resolveGuardianLink(
    context,
    'manage',
    request.params.token,
  );
  if (!target) {
    sendInvalidLink(response, language);
    return;
  }
  const text = GUARDIAN_TEXT[language];
  const isGranted = target.account.consentRequest?.status === 'granted';
  const actions: ConfirmedAction[] = isGranted
    ? ['withdraw', 'delete']
    : ['delete'];
  const body = html`<h1>${text.title}</h1>
    <p>${isGranted ? text.consentGranted : text.consentWithdrawn}</p>
    <p class="card"><strong>${target.profile.displayName}</strong></p>
    ${actions.map(action => renderActionForm(language, action, action === unconfirmedAction))}`;
  sendPage(response.status(unconfirmedAction ? 400 : 200), {
    language,
    title: text.title,
    body,
  });
}

async function handleAction(
  context: Context,
  request: GuardianRequest,
  response: Response,
): Promise<void> {
  const language = getRequestLanguage(request);
  const action = request.body?.action === 'delete' ? 'delete' : 'withdraw';
  if (!isConfirmationWord(action, request.body?.confirmation)) {
    await sendForms(context, request, response, action);
  } else if (await applyGuardianAction(context, request.params.token, action)) {
    sendMessagePage(response, {
      language,
      ...GUARDIAN_TEXT[language][action].outcome,
    });
  } else {
    sendInvalidLink(response, language);
  }
}

/** Mail scanners open links and press buttons, so each action needs a POST with a typed word. */
export function createGuardianRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  router
    .route('/guardian/manage/:token')
    .get((request, response) =>
      sendForms(createContext(dependencies), request, response),
    )
    .post((request, response) =>
      handleAction(createContext(dependencies), request, response),
    );
  return router;
}
