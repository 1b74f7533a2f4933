import {z} from 'zod/v3';
import {
  requireAccount,
  requireActiveAccount,
} from '../../../domain/accounts/access';
import type {CommandContract} from '../../../domain/command';
import {commands, type CommandName} from '../../../domain/commands';
import {Refusal} from '../../../domain/refusal';
import {parseInput} from '../../../domain/validation';
import {getAccountRef} from '../accounts/store';
import type {CallerContext, PublicContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {handlers} from './areas';

const requestSchema = z
  .object({
    name: z.custom<CommandName>(
      name => typeof name === 'string' && Object.hasOwn(commands, name),
    ),
    input: z.unknown(),
  })
  .strict();

type UntypedHandler = (
  context: PublicContext,
  input: unknown,
) => Promise<unknown>;

async function authorizeCaller(
  context: PublicContext,
  {access, roles}: CommandContract,
): Promise<PublicContext | CallerContext> {
  const {db, callerId} = context;
  if (access === 'public') {
    return context;
  }
  if (callerId === null) {
    throw new Refusal('unauthenticated');
  }
  if (access === 'token') {
    return context;
  }
  const account = await readDocument(db, getAccountRef(db, callerId));
  const caller =
    access === 'account'
      ? requireAccount(account)
      : requireActiveAccount(account, roles);
  return {...context, caller};
}

/** Validates `request`, checks the caller's access and runs the named command. */
export async function routeCommand(
  context: PublicContext,
  request: unknown,
): Promise<unknown> {
  const {name, input} = parseInput(requestSchema, request);
  const contract: CommandContract = commands[name];
  const parsedInput: unknown = parseInput(contract.input, input);
  const handler = handlers[name] as UntypedHandler;
  return handler(await authorizeCaller(context, contract), parsedInput);
}
