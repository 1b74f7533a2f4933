import {z} from 'zod/v3';
import {dateSchema} from '../schemas';
import {addDays, toTimestamp, toTurkeyDate, toTurkeyTime} from '../time';
import {matchDetailsSchema, toMatchDetails} from './details';
import type {Match} from './types';

const DEFAULT_KICK_OFF_TIME = '21:00';

/** Parses whole lira such as "150", "150 TL", "₺1.500" or "150,00". Other text yields NaN. */
export function parseFee(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  const amount = text
    .replace(/tl|try|lira|₺|\s/gi, '')
    .replace(/[.,]0{1,2}$/, '');
  return /^(\d+|\d{1,2}[.,]\d{3})$/.test(amount)
    ? Number(amount.replace(/\D/, ''))
    : NaN;
}

const {missingCount, keeperCount, fee} = matchDetailsSchema.shape;

/** Converts the form's text fields to the input of `matchDetailsSchema`. */
export const matchFormSchema = matchDetailsSchema
  .omit({startsAt: true})
  .extend({
    date: dateSchema,
    time: z.string(),
    missingCount: z.string().transform(Number).pipe(missingCount),
    keeperCount: z.string().transform(Number).pipe(keeperCount),
    fee: z.string().transform(parseFee).pipe(fee),
  })
  .transform(({date, time, ...fields}) => ({
    ...fields,
    startsAt: toTimestamp(date, time),
  }));

export type MatchFormValues = z.input<typeof matchFormSchema>;
export type MatchFormOutput = z.output<typeof matchFormSchema>;

export function toFormValues(
  match: Match,
  addressPrivate: string,
): MatchFormValues {
  const {startsAt, ...details} = toMatchDetails(match);
  return {
    ...details,
    addressPrivate,
    date: toTurkeyDate(startsAt),
    time: toTurkeyTime(startsAt),
    missingCount: String(details.missingCount),
    keeperCount: String(details.keeperCount),
    fee: details.fee === null ? '' : String(details.fee),
  };
}

/** A new form starts at the venue and time of day of the organiser's previous match. */
export function createFormValues(
  city: string,
  previous: {match: Match; addressPrivate: string} | null,
  now: number,
): MatchFormValues {
  const venue = previous
    ? toFormValues(previous.match, previous.addressPrivate)
    : {
        city,
        district: '',
        neighbourhood: '',
        addressPrivate: '',
        time: DEFAULT_KICK_OFF_TIME,
        teamSize: null,
        level: null,
        fee: '',
      };
  const today = toTurkeyDate(now);
  return {
    ...venue,
    date: toTimestamp(today, venue.time) > now ? today : addDays(today, 1),
    missingCount: '1',
    keeperCount: '0',
    note: '',
  };
}
