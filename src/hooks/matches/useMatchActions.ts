import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getLinkPath} from '../../../domain/links';
import type {matchesCommands} from '../../../domain/matches/commands';
import {getNextWeeklyStart} from '../../../domain/matches/schedule';
import type {Match} from '../../../domain/matches/types';
import {MATCH_LIST_KEYS} from '../../services/matches/resources';
import {formatKickOff, formatShareMessage} from '../../utils/formatMatch';
import {useAction, useCommand, type CommandAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

/** A match command that refreshes the lists and shows its refusal as a toast. */
export function useMatchCommand<Name extends keyof typeof matchesCommands>(
  name: Name,
): CommandAction<Name> {
  const {showRefusal} = useFeedback();
  return useCommand(name, {
    invalidates: MATCH_LIST_KEYS,
    onRefusal: showRefusal,
  });
}

export type ConfirmationName = 'cancel' | 'withdraw' | 'decline' | 'remove';

/** Returns a function that runs `action` if the user confirms it. */
export function useMatchConfirmation(): (
  name: ConfirmationName,
  action: () => void,
) => Promise<void> {
  const {t} = useTranslation();
  const {requestConfirmation} = useFeedback();
  return async (name, action) => {
    const isConfirmed = await requestConfirmation({
      title: t(`matches.confirm.${name}.title`),
      message: t(`matches.confirm.${name}.message`),
      confirmLabel: t(`matches.actions.${name}`),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      action();
    }
  };
}

export function useShareMatch(): (match: Match) => void {
  const {showRefusal} = useFeedback();
  return useAction(
    ({shareSheet, publicUrl}, match: Match) =>
      shareSheet.shareText(
        formatShareMessage(
          match,
          `${publicUrl}/${getLinkPath('match', match.id)}`,
        ),
      ),
    {onRefusal: showRefusal},
  ).run;
}

export function useRepeatMatch(): {
  isPending: boolean;
  repeatMatch(match: Match): Promise<void>;
} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation, showRefusal} = useFeedback();
  const {run, isPending} = useCommand('repeatMatch', {
    invalidates: MATCH_LIST_KEYS,
    onSuccess: ({matchId}) => navigation.navigate('Match', {matchId}),
    onRefusal: showRefusal,
  });
  const repeatMatch = async (match: Match): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: formatKickOff(getNextWeeklyStart(match.startsAt, Date.now())),
      message: t('matches.repeat.message', {
        neighbourhood: match.neighbourhood,
      }),
      confirmLabel: t('matches.repeat.confirm'),
    });
    if (isConfirmed) {
      run({matchId: match.id});
    }
  };
  return {isPending, repeatMatch};
}
