import {Router, type Request, type Response} from 'express';
import {nameSchema} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import {
  createContext,
  type Context,
  type ServerDependencies,
} from '../core/context';
import {html} from '../web/html';
import {getRequestLanguage, sendMessagePage, sendPage} from '../web/page';
import {grantConsent, refuseConsent} from './consent';
import {CONSENT_TEXT} from './consentText';
import {resolveGuardianLink} from './guardianLinks';

type ConsentRequest = Request<{token: string}>;

function sendOutcome(
  request: Request,
  response: Response,
  outcome: 'granted' | 'refused' | 'invalid',
): void {
  const language = getRequestLanguage(request);
  sendMessagePage(response.status(outcome === 'invalid' ? 410 : 200), {
    language,
    ...CONSENT_TEXT[language][outcome],
  });
}

async function sendForm(
  context: Context,
  request: ConsentRequest,
  response: Response,
  hasNameError: boolean,
): Promise<void> {
  const {token} = request.params;
  const target = await resolveGuardianLink(context, 'consent', token);
  if (!target) {
    sendOutcome(request, response, 'invalid');
    return;
  }
  const language = getRequestLanguage(request);
  const text = CONSENT_TEXT[language];
  const legalUrl = `${context.config.publicUrl}/legal`;
  const body = html`<h1>${text.title}</h1>
    <p>${text.introduction}</p>
    <h2>${target.profile.displayName}</h2>
    <ul class="card">
      ${text.facts.map(fact => html`<li>${fact}</li>`)}
    </ul>
    <p>
      <a href="${legalUrl}/terms?lang=${language}">${text.terms}</a> ·
      <a href="${legalUrl}/privacy?lang=${language}">${text.privacy}</a>
    </p>
    <form method="post">
      <label for="guardianName">${text.nameLabel}</label>
      <input
        id="guardianName"
        name="guardianName"
        autocomplete="name"
        maxlength="80"
        required />
      ${hasNameError && html`<p class="error" role="alert">${text.nameError}</p>`}
      <button name="decision" value="grant">${text.grant}</button>
      <button name="decision" value="refuse" class="secondary" formnovalidate>
        ${text.refuse}
      </button>
    </form>`;
  sendPage(response.status(hasNameError ? 400 : 200), {
    language,
    title: text.title,
    body,
  });
}

async function handleDecision(
  context: Context,
  request: ConsentRequest,
  response: Response,
): Promise<void> {
  const {decision, guardianName} = request.body ?? {};
  const name = nameSchema.safeParse(guardianName);
  if (decision === 'refuse') {
    await refuseConsent(context, request.params.token);
    sendOutcome(request, response, 'refused');
  } else if (decision === 'grant' && name.success) {
    await grantConsent(context, request.params.token, name.data);
    sendOutcome(request, response, 'granted');
  } else {
    await sendForm(context, request, response, true);
  }
}

/** GET changes nothing, because mail scanners open links. */
export function createConsentRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  router
    .route('/guardian/consent/:token')
    .get((request, response) =>
      sendForm(createContext(dependencies), request, response, false),
    )
    .post(async (request, response) => {
      try {
        await handleDecision(createContext(dependencies), request, response);
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        sendOutcome(request, response, 'invalid');
      }
    });
  return router;
}
