import type {Language} from '../language';

/** Each name is also the last segment of the document's URL. */
export const LEGAL_DOCUMENT_NAMES = [
  'terms',
  'privacy',
  'child-safety',
] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export interface LegalSection {
  heading: string;
  text?: string;
  /** A bulleted list that follows `text`. */
  items?: string[];
}

export interface LegalText {
  title: string;
  summary: string;
  sections: LegalSection[];
  /** The heading above the operator's name and contact details. */
  operatorHeading: string;
}

export interface LegalDocument extends Record<Language, LegalText> {
  /** The date of the last change, as YYYY-MM-DD. */
  version: string;
}

/** The company that runs this deployment. */
export interface Operator {
  name: string;
  address: string;
  email: string;
}
