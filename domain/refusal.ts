import type {RefusalCode} from './refusalCodes';

export type RefusalParams = Record<string, string | number>;

/** The serialisable form of a refusal, as sent to the app and stored in the outbox. */
export interface RefusalData {
  code: RefusalCode;
  /** Values for the placeholders of the translated message. */
  params: RefusalParams;
  /** The input field that caused the refusal. */
  field?: string;
}

/** An expected failure whose `code` the app translates for the user. */
export class Refusal extends Error implements RefusalData {
  readonly code: RefusalCode;
  readonly params: RefusalParams;
  readonly field?: string;

  constructor(code: RefusalCode, params: RefusalParams = {}, field?: string) {
    super(`Refused with code "${code}"`);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
    this.field = field;
  }

  static fromData({code, params, field}: RefusalData): Refusal {
    return new Refusal(code, params, field);
  }

  toData(): RefusalData {
    const {code, params, field} = this;
    return field ? {code, params, field} : {code, params};
  }
}

/** Whether the request did not reach the server or its reply was lost. */
export function isNetworkRefusal({code}: RefusalData): boolean {
  return code === 'offline' || code === 'timeout';
}

/** Whether the same request may succeed when it is sent again. */
export function isTransientRefusal(refusal: RefusalData): boolean {
  return (
    isNetworkRefusal(refusal) ||
    refusal.code === 'serverBusy' ||
    refusal.code === 'unexpectedError'
  );
}
