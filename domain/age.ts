import {isCalendarDate, toTimestamp, toTurkeyDate} from './time';

export const MINIMUM_AGE = 15;
export const ADULT_AGE = 18;
export const MAXIMUM_AGE = 100;

/**
 * Returns the completed years at `now` on Turkey's clock. In common years a
 * `birthDate` of 29 February has its birthday on 1 March.
 */
export function ageOn(birthDate: string, now: Date): number {
  const today = toTurkeyDate(now.getTime());
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasBirthdayPassed = today.slice(5) >= birthDate.slice(5);
  return hasBirthdayPassed ? yearCount : yearCount - 1;
}

export function isMinorAt(birthDate: string, timestamp: number): boolean {
  return ageOn(birthDate, new Date(timestamp)) < ADULT_AGE;
}

/** Returns the first timestamp at which `ageOn(birthDate)` equals `age`. */
export function getBirthdayTimestamp(birthDate: string, age: number): number {
  const year = Number(birthDate.slice(0, 4)) + age;
  const birthday = `${year}-${birthDate.slice(5)}`;
  return toTimestamp(isCalendarDate(birthday) ? birthday : `${year}-03-01`);
}
