import type {Request, Response} from 'express';
import {LANGUAGES, type Language} from '../../../domain/language';
import {html, type Html} from './html';
import {BASE_STYLE} from './style';

export interface PageContent {
  language: Language;
  title: string;
  body: Html;
  /** Additional elements for `<head>`. */
  head?: Html;
  /** Pages are no-index unless this is set. */
  isIndexable?: boolean;
}

const LOGO = html`<svg
  width="28"
  height="28"
  viewBox="0 0 48 48"
  aria-hidden="true">
  <path d="M1.5 6h11l15 36h-11z" fill="currentColor" />
  <g fill="var(--accent)">
    <circle cx="29.8" cy="34.2" r="2.8" />
    <circle cx="33.6" cy="25.4" r="4.2" />
    <circle cx="39.3" cy="12.7" r="7.2" />
  </g>
</svg>`;

/** The `lang` query parameter takes precedence over Accept-Language. */
export function getRequestLanguage(request: Request): Language {
  const requested =
    request.query.lang ?? request.acceptsLanguages(...LANGUAGES);
  return requested === 'en' ? 'en' : 'tr';
}

export function sendPage(
  response: Response,
  {language, title, body, head, isIndexable = false}: PageContent,
): void {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy':
      "default-src 'none'; style-src 'unsafe-inline'; img-src * data:; media-src *; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    ...(isIndexable ? {} : {'X-Robots-Tag': 'noindex'}),
  });
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!isIndexable && html`<meta name="robots" content="noindex" />`}
        <link rel="icon" href="data:," />
        <title>${title} · Verkaç</title>
        ${BASE_STYLE} ${head}
      </head>
      <body>
        <header>${LOGO} verkaç</header>
        <main>${body}</main>
      </body>
    </html>`;
  response.type('html').send(page.markup);
}

export interface MessageContent {
  language: Language;
  title: string;
  message?: string;
}

/** Sends a page with only a heading and an optional paragraph. */
export function sendMessagePage(
  response: Response,
  {language, title, message}: MessageContent,
): void {
  const body = html`<h1>${title}</h1>
    ${message && html`<p>${message}</p>`}`;
  sendPage(response, {language, title, body});
}
