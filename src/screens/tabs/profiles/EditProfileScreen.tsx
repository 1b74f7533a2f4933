import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PhotoField from '../../../components/tabs/media/PhotoField';
import ProfileFields from '../../../components/tabs/profiles/ProfileFields';
import Button from '../../../components/ui/Button';
import FormError from '../../../components/ui/FormError';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {
  useProfileForm,
  useSetProfilePhoto,
} from '../../../hooks/profiles/useProfileForm';
import {formatRefusal} from '../../../utils/formatRefusal';

export default function EditProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const profile = useOwnProfile();
  const setPhoto = useSetProfilePhoto();
  const {form, isPending, submit} = useProfileForm();
  return (
    <Screen
      header={<Header hasCloseButton title={t('profiles.editor.title')} />}
      footer={
        <>
          <FormError control={form.control} hasFieldSummary />
          <Button
            label={t('common.save')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <ScrollContent>
        <PhotoField
          profile={profile}
          label={t('profiles.editor.photo')}
          isSaving={setPhoto.isPending}
          error={setPhoto.refusal ? formatRefusal(setPhoto.refusal) : undefined}
          onChange={photoUrl => setPhoto.run({photoUrl})}
        />
        <ProfileFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
