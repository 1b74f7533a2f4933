import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  profileFormSchema,
  toProfileFormValues,
  type ProfileDetails,
  type ProfileFormValues,
} from '../../../domain/profiles/details';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {profileDetailsOperation} from '../../services/profiles/details';
import {useAction, useCommand, type CommandAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';
import {useEditedProfile} from './useProfile';

export type ProfileFormApi = SchemaForm<ProfileFormValues, ProfileDetails>;

interface ProfileFormState {
  form: ProfileFormApi;
  isPending: boolean;
  submit(): void;
}

export function useProfileForm(): ProfileFormState {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const refusedEntries = useOutboxEntries(profileDetailsOperation).filter(
    ({refusal}) => refusal !== null,
  );
  const profile = useEditedProfile({includesRefused: true});
  const form = useSchemaForm(profileFormSchema, toProfileFormValues(profile));
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const {run, isPending} = useAction(
    async (_platform, details: ProfileDetails) => {
      if (profile.isMinor) {
        assertNoSocialHandles({
          displayName: details.displayName,
          bio: details.bio,
        });
      }
      await outbox.enqueue(profileDetailsOperation, details);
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
  return {form, isPending, submit: form.handleSubmit(run)};
}

export function useSetProfilePhoto(): CommandAction<'setProfilePhoto'> {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  return useCommand('setProfilePhoto', {
    onSuccess: () => showToast(t('profiles.editor.photoSaved')),
  });
}
