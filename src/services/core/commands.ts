import {collection, doc} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '../../../domain/commands';
import type {Platform} from '../../platform/types';
import {sendWithToken} from './request';

export function callCommand<Name extends CommandName>(
  platform: Platform,
  name: Name,
  input: CommandInput<Name>,
  timeoutMs?: number,
): Promise<CommandResult<Name>> {
  const {functions} = platform.firebase;
  const send = async (): Promise<CommandResult<Name>> => {
    const {data} = await httpsCallable(
      functions,
      'api',
    )({name, input: removeUndefined(input)});
    return data as CommandResult<Name>;
  };
  return sendWithToken(platform, send, timeoutMs);
}

/** The callable SDK encodes an undefined property as null, which schemas refuse. */
function removeUndefined(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input));
}

/** Returns a random 20-character id without a network call. */
export function generateId({firebase}: Platform): string {
  return doc(collection(firebase.db, 'ids')).id;
}
