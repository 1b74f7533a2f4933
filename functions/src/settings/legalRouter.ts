import 'dayjs/locale/tr';
import {Router} from 'express';
import type {Language} from '../../../domain/language';
import {LEGAL_DOCUMENTS} from '../../../domain/legal/documents';
import {
  LEGAL_DOCUMENT_NAMES,
  type LegalDocumentName,
  type LegalSection,
} from '../../../domain/legal/types';
import {toTimestamp, toTurkeyClock} from '../../../domain/time';
import type {ServerConfig} from '../core/config';
import type {ServerDependencies} from '../core/context';
import {html, type Html} from '../web/html';
import {getRequestLanguage, sendPage} from '../web/page';
import {DELETION_TEXT} from './deletionText';

const VERSION_LABEL = {tr: 'Son güncelleme', en: 'Last updated'};

function renderSection({heading, text, items}: LegalSection): Html {
  return html`<h2>${heading}</h2>
    ${text && html`<p>${text}</p>`}
    ${
      items &&
      html`<ul>
        ${items.map(item => html`<li>${item}</li>`)}
      </ul>`
    }`;
}

function renderRelatedLinks(
  {publicUrl}: ServerConfig,
  currentName: LegalDocumentName,
  language: Language,
): Html {
  const links = [
    ...LEGAL_DOCUMENT_NAMES.filter(name => name !== currentName).map(name => ({
      path: `legal/${name}`,
      label: LEGAL_DOCUMENTS[name][language].title,
    })),
    {path: 'account/delete', label: DELETION_TEXT[language].title},
  ];
  return html`<nav>
    ${links.map(({path, label}) => html`<a class="button secondary" href="${publicUrl}/${path}?lang=${language}">${label}</a>`)}
  </nav>`;
}

function renderDocument(
  config: ServerConfig,
  name: LegalDocumentName,
  language: Language,
): Html {
  const versionDate = toTurkeyClock(toTimestamp(LEGAL_DOCUMENTS[name].version))
    .locale(language)
    .format('D MMMM YYYY');
  const {title, summary, sections, operatorHeading} =
    LEGAL_DOCUMENTS[name][language];
  return html`<h1>${title}</h1>
    <p class="muted">
      ${VERSION_LABEL[language]}: ${versionDate} ·
      <a href="?lang=tr" lang="tr">Türkçe</a> ·
      <a href="?lang=en" lang="en">English</a>
    </p>
    <p>${summary}</p>
    ${sections.map(renderSection)}
    <h2>${operatorHeading}</h2>
    <p class="card">
      ${config.operatorName}<br />${config.operatorAddress}<br />
      <a href="mailto:${config.operatorEmail}">${config.operatorEmail}</a>
    </p>
    ${renderRelatedLinks(config, name, language)}`;
}

export function createLegalRouter({config}: ServerDependencies): Router {
  const router = Router();
  for (const name of LEGAL_DOCUMENT_NAMES) {
    router.get(`/legal/${name}`, (request, response) => {
      const language = getRequestLanguage(request);
      sendPage(response, {
        language,
        title: LEGAL_DOCUMENTS[name][language].title,
        body: renderDocument(config, name, language),
        isIndexable: true,
      });
    });
  }
  return router;
}
