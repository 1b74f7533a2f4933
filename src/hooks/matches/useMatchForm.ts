import {StackActions, useNavigation} from '@react-navigation/native';
import {assertValidDetails} from '../../../domain/matches/details';
import {
  matchFormSchema,
  type MatchFormOutput,
  type MatchFormValues,
} from '../../../domain/matches/form';
import {callCommand} from '../../services/core/commands';
import {MATCH_LIST_KEYS} from '../../services/matches/resources';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useGeneratedId} from '../core/useGeneratedId';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

export type MatchFormApi = SchemaForm<MatchFormValues, MatchFormOutput>;

interface MatchFormState {
  form: MatchFormApi;
  isPending: boolean;
  submit(): void;
}

/** Edits the match `editedMatchId`, or creates a match if it is undefined. */
export function useMatchForm(
  initialValues: MatchFormValues,
  editedMatchId?: string,
): MatchFormState {
  const navigation = useNavigation();
  const newMatchId = useGeneratedId();
  const matchId = editedMatchId ?? newMatchId;
  const form = useSchemaForm(matchFormSchema, initialValues);
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const {run, isPending} = useAction(
    async (platform, details: MatchFormOutput) => {
      assertValidDetails(details, Date.now());
      const input = {...details, matchId};
      // After a lost reply the match already exists, and the form may have changed since.
      const isCreated =
        !editedMatchId &&
        (await callCommand(platform, 'createMatch', input)).isCreated;
      if (!isCreated) {
        await callCommand(platform, 'editMatch', input);
      }
    },
    {
      invalidates: MATCH_LIST_KEYS,
      onSuccess() {
        allowExit();
        navigation.dispatch(
          editedMatchId
            ? StackActions.pop()
            : StackActions.replace('Match', {matchId}),
        );
      },
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );
  return {form, isPending, submit: form.handleSubmit(run)};
}
