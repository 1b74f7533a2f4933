import {childSafetyEn, childSafetyTr} from './childSafety';
import {privacyEn} from './privacyEn';
import {privacyTr} from './privacyTr';
import {termsEn, termsTr} from './terms';
import {
  LEGAL_DOCUMENT_NAMES,
  type LegalDocument,
  type LegalDocumentName,
} from './types';
import {
  CHILD_SAFETY_VERSION,
  PRIVACY_NOTICE_VERSION,
  TERMS_VERSION,
} from './versions';

/** The source of the legal texts for both the app and the `web` function. */
export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  terms: {version: TERMS_VERSION, tr: termsTr, en: termsEn},
  privacy: {version: PRIVACY_NOTICE_VERSION, tr: privacyTr, en: privacyEn},
  'child-safety': {
    version: CHILD_SAFETY_VERSION,
    tr: childSafetyTr,
    en: childSafetyEn,
  },
};

export function isLegalDocumentName(text: string): text is LegalDocumentName {
  return LEGAL_DOCUMENT_NAMES.some(name => name === text);
}
