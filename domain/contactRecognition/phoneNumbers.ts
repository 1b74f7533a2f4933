import {isValidPhoneNumber, type MetadataJson} from 'libphonenumber-js/core';
import type {TextRange} from './normalization';
import {listPhoneCandidates, type PhoneCandidate} from './phoneCandidates';
import turkishMetadata from './phoneMetadata.generated.json';

const PHONE_CUE =
  /\b(?:numaram\w*|numarasi|numaradan|nom|tel|telim|tlf|telefon\w*|cep|cebim|cepten|gsm|hattim?|ara(?:yin|rsin|sana|yabilir\w*)?|caldir\w*|ulas[ai]\w*|iletisim|irtibat|kaydet|[wv]h?ats?ap\w*|wp\w{0,3}|sms|number|phone|mobile|cell|landline|call|ring|text|txt|hmu|dial)\b/;
const REFERENCE_LABEL =
  /\b(?:iban|tr|tc|kimlik|lisans|licen[cs]e|siparis|order|rezervasyon|booking|ref|reference|takip|tracking|kodu?|code|bilet|ticket|dekont|fatura|sicil|seri|id)\b[a-z :#.]{0,14}$|\btr$/;
const UNIT =
  /^ ?(?:[$%]|(?:tl|lira|euro|dolar|km|kg|metre|puan|izlenme|takipci|views|steps)\b)/;
const PLUS_SIGN = /(?:^|\D)\+[ (]{0,2}$|\b(?:arti|plus) $/;

/** Lists of shirt numbers, minutes and points have two-digit groups and nothing longer. */
function hasPhoneGrouping({groups}: PhoneCandidate): boolean {
  return (
    groups.some(({digits}) => digits.length >= 3) ||
    groups.every(({digits, isSpelled}) => isSpelled || digits.length === 1)
  );
}

/** Prices, distances, counting and reference numbers. */
function hasOtherMeaning({
  groups,
  digits,
  textBefore,
  textAfter,
}: PhoneCandidate): boolean {
  return (
    groups.every(group =>
      /^[1-9]\d{0,3}0$|^[1-9]\d{0,3}0{4,}$/.test(group.digits),
    ) ||
    '01234567891011'.includes(digits) ||
    REFERENCE_LABEL.test(textBefore) ||
    UNIT.test(textAfter)
  );
}

/** "05xx" is distinctive enough to count across words and beside other numbers. */
function isPrefixedMobileNumber(candidate: PhoneCandidate): boolean {
  const {digits, groups, isInterrupted} = candidate;
  if (!/^(?:0090|900?|0)5\d{9}$/.test(digits)) {
    return false;
  }
  if (isInterrupted) {
    return (
      groups
        .slice(0, 2)
        .some(group => /^0?5\d\d(?:\d{3})?$/.test(group.digits)) &&
      digits.startsWith('0')
    );
  }
  return digits.startsWith('0') || hasPhoneGrouping(candidate);
}

function isInternationalNumber(candidate: PhoneCandidate): boolean {
  const {digits, textBefore} = candidate;
  return PLUS_SIGN.test(textBefore)
    ? /^[1-9]\d{9,}$/.test(digits)
    : /^00[1-9]\d{9,}$/.test(digits);
}

function isNationalNumber({digits, groups}: PhoneCandidate): boolean {
  const hasTrunkPrefix = /^0[1-9]\d{8,9}$/.test(digits);
  const isNorthAmerican = /^(?:1 )?[2-9]\d\d [2-9]\d\d \d{4}$/.test(
    groups.map(group => group.digits).join(' '),
  );
  return (
    hasTrunkPrefix ||
    isNorthAmerican ||
    isValidPhoneNumber(digits, 'TR', turkishMetadata as MetadataJson)
  );
}

/** A full number, or a local one that starts with its three-digit exchange. */
function hasDialableLength({digits, groups}: PhoneCandidate): boolean {
  return (
    digits.length >= 9 ||
    (digits.length === 7 && groups[0]?.digits.length === 3)
  );
}

function hasPhoneCue({textBefore, textAfter}: PhoneCandidate): boolean {
  return PHONE_CUE.test(textBefore) || PHONE_CUE.test(textAfter);
}

function isPhoneNumber(candidate: PhoneCandidate): boolean {
  const {digits, groups, isInterrupted, isIsolated, hasNotation} = candidate;
  if (isPrefixedMobileNumber(candidate)) {
    return true;
  }
  if (!isIsolated || hasNotation || hasOtherMeaning(candidate)) {
    return false;
  }
  if (isInterrupted) {
    return (
      /^5\d{9}$/.test(digits) &&
      groups[0]?.digits.length === 3 &&
      hasPhoneCue(candidate)
    );
  }
  if (isInternationalNumber(candidate)) {
    return true;
  }
  return hasPhoneGrouping(candidate)
    ? isNationalNumber(candidate) ||
        (hasDialableLength(candidate) && hasPhoneCue(candidate))
    : /^[05]\d{9,}$/.test(digits) && hasPhoneCue(candidate);
}

/** Returns the phone numbers of normalised `text`. */
export function findPhoneNumbers(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const candidate of listPhoneCandidates(text)) {
    const {start, end} = candidate;
    if (start >= (ranges.at(-1)?.end ?? 0) && isPhoneNumber(candidate)) {
      ranges.push({
        start: /[+(]/.test(text.charAt(start - 1)) ? start - 1 : start,
        end,
      });
    }
  }
  return ranges;
}
