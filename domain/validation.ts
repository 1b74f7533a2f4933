import type {z} from 'zod/v3';
import {Refusal, type RefusalData, type RefusalParams} from './refusal';
import type {RefusalCode} from './refusalCodes';

const ISSUE_PREFIX = 'refusal:';

/** Encodes a refusal as a zod issue message, so form and server give the same reason. */
export function toIssueMessage(
  code: RefusalCode,
  params: RefusalParams = {},
): string {
  return ISSUE_PREFIX + JSON.stringify({code, params});
}

/** Decodes `toIssueMessage`. Zod's built-in messages map to `invalidInput`. */
export function parseIssueMessage(message: string): RefusalData {
  return message.startsWith(ISSUE_PREFIX)
    ? (JSON.parse(message.slice(ISSUE_PREFIX.length)) as RefusalData)
    : {code: 'invalidInput', params: {}};
}

/** Returns the parsed `input`, or throws the Refusal of its first issue. */
export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const {code, params} = parseIssueMessage(issue?.message ?? '');
  const fieldNames = issue?.path.filter(part => typeof part === 'string');
  throw new Refusal(code, params, fieldNames?.at(-1));
}
