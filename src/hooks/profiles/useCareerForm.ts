import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  assertSeasonHasStarted,
  careerFormSchema,
  toCareerFormValues,
  type CareerDetails,
  type CareerFormValues,
} from '../../../domain/profiles/career';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {careerOperation} from '../../services/profiles/career';
import {useOwnProfile} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {useGeneratedId} from '../core/useGeneratedId';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';
import {useCareerDetails} from './useCareer';

export type CareerFormApi = SchemaForm<CareerFormValues, CareerDetails>;

interface CareerFormState {
  form: CareerFormApi;
  isPending: boolean;
  submit(): void;
  deleteEntry(): Promise<void>;
}

/** Edits the entry `editedEntryId`, or adds one if it is undefined. */
export function useCareerForm(
  editedEntryId: string | undefined,
): CareerFormState {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useFeedback();
  const {isMinor} = useOwnProfile();
  const outbox = useOutbox();
  const newEntryId = useGeneratedId();
  const id = editedEntryId ?? newEntryId;
  const refusedEntries = useOutboxEntries(careerOperation).filter(
    ({payload, refusal}) => payload.id === id && refusal !== null,
  );
  const form = useSchemaForm(
    careerFormSchema,
    toCareerFormValues(useCareerDetails(editedEntryId), Date.now()),
  );
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const {run, isPending} = useAction(
    async (_platform, details: CareerDetails | null) => {
      if (details) {
        assertSeasonHasStarted(details.season, Date.now());
      }
      if (details && isMinor) {
        assertNoSocialHandles({clubName: details.clubName});
      }
      await outbox.enqueue(careerOperation, {id, details});
      await Promise.all(
        refusedEntries.map(({sequence}) => outbox.discard(sequence)),
      );
    },
    {
      onSuccess() {
        allowExit();
        navigation.goBack();
      },
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );

  const deleteEntry = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('profiles.career.delete.title'),
      message: t('profiles.career.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      run(null);
    }
  };
  return {form, isPending, submit: form.handleSubmit(run), deleteEntry};
}
