import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  clubDetailsSchema,
  endsVerification,
  type ClubDetails,
} from '../../../domain/clubs/club';
import type {Club} from '../../../domain/clubs/types';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {useCommand} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

interface ClubFormState {
  form: SchemaForm<ClubDetails>;
  isPending: boolean;
  submit(): void;
}

export function useClubForm(club: Club): ClubFormState {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useFeedback();
  const {name, city, bio} = club;
  const form = useSchemaForm(clubDetailsSchema, {name, city, bio});
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const {run, isPending} = useCommand('editClub', {
    invalidates: CLUB_QUERY_KEYS,
    onSuccess() {
      allowExit();
      navigation.goBack();
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });

  const confirmRename = (): Promise<boolean> =>
    requestConfirmation({
      title: t('clubs.rename.title'),
      message: t(
        club.verification === 'verified'
          ? 'clubs.rename.verified'
          : 'clubs.rename.pending',
      ),
      confirmLabel: t('clubs.rename.confirm'),
      isDestructive: true,
    });
  const submit = form.handleSubmit(async details => {
    if (!endsVerification(club, details) || (await confirmRename())) {
      run(details);
    }
  });
  return {form, isPending, submit};
}
