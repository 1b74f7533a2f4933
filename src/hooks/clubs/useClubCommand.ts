import type {announcementsCommands} from '../../../domain/announcements/commands';
import type {clubsCommands} from '../../../domain/clubs/commands';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {useCommand, type CommandAction} from '../core/useAction';
import {useFeedback, type Confirmation} from '../core/useFeedback';

type ClubCommandName =
  keyof typeof clubsCommands | keyof typeof announcementsCommands;

interface ClubCommandOptions {
  /** The command runs only if the user confirms this. */
  confirmation?: Confirmation;
  successMessage?: string;
}

/** A club or announcement command that refreshes their queries and shows its outcome as a toast. */
export function useClubCommand<Name extends ClubCommandName>(
  name: Name,
  {confirmation, successMessage}: ClubCommandOptions = {},
): CommandAction<Name> {
  const {requestConfirmation, showRefusal, showToast} = useFeedback();
  const action = useCommand(name, {
    invalidates: CLUB_QUERY_KEYS,
    onSuccess: () => successMessage && showToast(successMessage),
    onRefusal: showRefusal,
  });
  return {
    ...action,
    async run(input) {
      if (!confirmation || (await requestConfirmation(confirmation))) {
        action.run(input);
      }
    },
  };
}
