import {z} from 'zod/v3';
import {MAX_NOTE_LENGTH} from '../limits';
import {createPublicTextSchema, noteSchema} from '../publicText';
import {Refusal} from '../refusal';
import {dateSchema} from '../schemas';
import {addDays, DAY_MS, toTimestamp, toTurkeyDate} from '../time';
import {applyTransition} from './stateMachine';
import type {Application, Offer} from './types';

const MAX_TRIAL_DAYS_AHEAD = 90;
const DEFAULT_TRIAL_DAYS_AHEAD = 7;
const DEFAULT_TRIAL_TIME = '19:00';

export const offerSchema = z
  .object({
    trialAt: z.number().int().nullable().default(null),
    trialPlace: createPublicTextSchema({
      maxLength: MAX_NOTE_LENGTH,
      isOptional: true,
    }).default(''),
    note: noteSchema.default(''),
  })
  .strict();

export const offerFormSchema = offerSchema
  .omit({trialAt: true})
  .extend({hasTrialDate: z.boolean(), date: dateSchema, time: z.string()})
  .transform(({hasTrialDate, date, time, ...texts}): Offer => ({
    ...texts,
    trialAt: hasTrialDate ? toTimestamp(date, time) : null,
  }));

export type OfferFormValues = z.input<typeof offerFormSchema>;

export function createOfferFormValues(now: number): OfferFormValues {
  return {
    hasTrialDate: false,
    date: addDays(toTurkeyDate(now), DEFAULT_TRIAL_DAYS_AHEAD),
    time: DEFAULT_TRIAL_TIME,
    trialPlace: '',
    note: '',
  };
}

function areOffersEqual(first: Offer, second: Offer): boolean {
  return (
    first.trialAt === second.trialAt &&
    first.trialPlace === second.trialPlace &&
    first.note === second.note
  );
}

function assertValidTrialTime(trialAt: number, now: number): void {
  const endOfLastDay =
    toTimestamp(toTurkeyDate(now)) + (MAX_TRIAL_DAYS_AHEAD + 1) * DAY_MS;
  if (trialAt <= now || trialAt >= endOfLastDay) {
    throw new Refusal(
      'trialDateOutOfRange',
      {maxDays: MAX_TRIAL_DAYS_AHEAD},
      'date',
    );
  }
}

/**
 * Returns `application` with `offer`, or `application` itself for a replay. An
 * offer cannot be rewritten, since its note would then bypass the messaging rules.
 */
export function applyOffer(
  application: Application,
  offer: Offer,
  now: number,
): Application {
  const offered = applyTransition(application, 'offer', now);
  if (application.offer) {
    if (!areOffersEqual(application.offer, offer)) {
      throw new Refusal('applicationAlreadyOffered');
    }
    return application;
  }
  if (offer.trialAt !== null) {
    assertValidTrialTime(offer.trialAt, now);
  }
  return {...offered, offer};
}

export type ApplicationWithTrial = Application & {offer: {trialAt: number}};

export function hasComingTrial(
  application: Application,
  now: number,
): application is ApplicationWithTrial {
  const {state, offer} = application;
  return ['offered', 'accepted'].includes(state) && (offer?.trialAt ?? 0) > now;
}
