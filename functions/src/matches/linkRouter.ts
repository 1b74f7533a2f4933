import {Router} from 'express';
import {APP_SCHEME} from '../../../domain/deployment';
import {getLinkPath, LINK_PREFIXES} from '../../../domain/links';
import {idSchema} from '../../../domain/schemas';
import {html} from '../web/html';
import {getRequestLanguage, sendPage} from '../web/page';

const TEXT = {
  tr: {
    title: 'Bir maça oyuncu aranıyor',
    message: 'Maçı görmek ve “Geliyorum” demek için Verkaç’ı aç.',
    action: 'Uygulamada aç',
  },
  en: {
    title: 'A match needs players',
    message: 'Open Verkaç to see the match and say “I’m coming”.',
    action: 'Open in the app',
  },
};

/** The page reads no match, so it reveals nothing of one, not even that it exists. */
export function createMatchLinkRouter(): Router {
  return Router().get(
    `/${LINK_PREFIXES.match}/:matchId`,
    (request, response, next) => {
      const matchId = idSchema.safeParse(request.params.matchId);
      if (!matchId.success) {
        return next();
      }
      const language = getRequestLanguage(request);
      const {title, message, action} = TEXT[language];
      const appUrl = `${APP_SCHEME}://${getLinkPath('match', matchId.data)}`;
      sendPage(response, {
        language,
        title,
        head: html`<meta property="og:title" content="${title}" /><meta
            property="og:description"
            content="${message}" />`,
        body: html`<h1>${title}</h1>
          <p>${message}</p>
          <a class="button" href="${appUrl}">${action}</a>`,
      });
    },
  );
}
