import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '../../../domain/commands';
import type {Refusal} from '../../../domain/refusal';
import type {Platform} from '../../platform/types';
import {callCommand} from '../../services/core/commands';
import {toRefusal} from '../../services/core/errors';
import {usePlatform} from './usePlatform';

export interface ActionOptions<Input, Result> {
  /** Key prefixes of the queries to fetch again after the action. */
  invalidates?: QueryKey[];
  onSuccess?(result: Result, input: Input): void;
  onRefusal?(refusal: Refusal): void;
}

export interface Action<Input> {
  run(input: Input): void;
  isPending: boolean;
  refusal: Refusal | null;
  reset(): void;
}

/** A write that needs the server now. Writes that can wait use the outbox. */
export function useAction<Input = void, Result = void>(
  execute: (platform: Platform, input: Input) => Promise<Result>,
  {invalidates = [], onSuccess, onRefusal}: ActionOptions<Input, Result> = {},
): Action<Input> {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: (input: Input) =>
      execute(platform, input).catch(cause => {
        throw toRefusal(platform, cause);
      }),
    onSuccess: (result, input) => {
      onSuccess?.(result, input);
    },
    onError: refusal => {
      onRefusal?.(refusal);
    },
    // A refusal often means that the data on screen is out of date.
    onSettled: () =>
      invalidates.forEach(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      ),
  });
  return {run: input => mutate(input), isPending, refusal: error, reset};
}

export type CommandAction<Name extends CommandName> = Action<
  CommandInput<Name>
>;

export function useCommand<Name extends CommandName>(
  name: Name,
  options?: ActionOptions<CommandInput<Name>, CommandResult<Name>>,
): CommandAction<Name> {
  return useAction(
    (platform, input: CommandInput<Name>) => callCommand(platform, name, input),
    options,
  );
}
