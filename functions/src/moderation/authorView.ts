import type {CommandResult, ParsedInput} from '../../../domain/commands';
import type {CallerContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {getHidingRef} from './store';

export async function getHiddenReason(
  {db, callerId}: CallerContext,
  target: ParsedInput<'getHiddenReason'>,
): Promise<CommandResult<'getHiddenReason'>> {
  const entry = await readDocument(db, getHidingRef(db, target));
  return entry?.subjectId === callerId ? {reason: entry.reason} : null;
}
