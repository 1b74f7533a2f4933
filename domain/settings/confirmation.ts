import {z} from 'zod/v3';
import type {Language} from '../language';
import {searchKey} from '../text';
import {toIssueMessage} from '../validation';

export type ConfirmedAction = 'delete' | 'withdraw';

export const CONFIRMATION_WORDS: Record<
  ConfirmedAction,
  Record<Language, string>
> = {
  delete: {tr: 'SİL', en: 'DELETE'},
  withdraw: {tr: 'GERİ ÇEK', en: 'WITHDRAW'},
};

const MAX_CONFIRMATION_LENGTH = 40;

/** Accepts the word of either language, in any case and without diacritics. */
export function isConfirmationWord(
  action: ConfirmedAction,
  text: unknown,
): boolean {
  return (
    typeof text === 'string' &&
    Object.values(CONFIRMATION_WORDS[action])
      .map(searchKey)
      .includes(searchKey(text))
  );
}

const NOT_CONFIRMED_MESSAGE = toIssueMessage('deletionNotConfirmed');

export const deletionSchema = z
  .object({
    confirmation: z
      .string()
      .max(MAX_CONFIRMATION_LENGTH, NOT_CONFIRMED_MESSAGE)
      .refine(
        text => isConfirmationWord('delete', text),
        NOT_CONFIRMED_MESSAGE,
      ),
  })
  .strict();
