import express, {type ErrorRequestHandler, type Express} from 'express';
import {isTransientRefusal} from '../../../domain/refusal';
import type {ServerDependencies} from '../core/context';
import {toRefusal} from '../core/errors';
import {getRequestLanguage, sendMessagePage} from '../web/page';
import {areas} from './areas';

const TEXT = {
  tr: {
    notFound: 'Sayfa bulunamadı.',
    failed: 'Bir sorun çıktı. Biraz sonra yeniden deneyin.',
  },
  en: {
    notFound: 'Page not found.',
    failed: 'Something went wrong. Try again in a moment.',
  },
};

const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  // Express reports a path with invalid percent-encoding as a URIError.
  const isClientError =
    error instanceof URIError || !isTransientRefusal(toRefusal(error));
  const language = getRequestLanguage(request);
  sendMessagePage(response.status(isClientError ? 400 : 500), {
    language,
    title: TEXT[language].failed,
  });
};

export function createWebApp(dependencies: ServerDependencies): Express {
  const app = express().disable('x-powered-by');
  app.get('/health', (_request, response) => {
    response
      .set({'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store'})
      .sendStatus(204);
  });
  for (const area of areas) {
    if (area.createRouter) {
      app.use(area.createRouter(dependencies));
    }
  }
  app.use((request, response) => {
    const language = getRequestLanguage(request);
    sendMessagePage(response.status(404), {
      language,
      title: TEXT[language].notFound,
    });
  });
  app.use(handleError);
  return app;
}
