import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BIO_LENGTH} from '../../../../domain/profiles/details';
import type {Club} from '../../../../domain/clubs/types';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import {useClubForm} from '../../../hooks/clubs/useClubForm';
import Button from '../../ui/Button';
import CityField from '../../ui/CityField';
import Footer from '../../ui/Footer';
import FormControl from '../../ui/FormControl';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import ScrollContent from '../../ui/ScrollContent';
import PhotoField from '../media/PhotoField';
import VerificationLink from './VerificationLink';

export default function ClubForm({club}: {club: Club}): ReactElement {
  const {t} = useTranslation();
  const {
    form: {control},
    isPending,
    submit,
  } = useClubForm(club);
  const setLogo = useClubCommand('setClubLogo');
  return (
    <>
      <ScrollContent>
        <PhotoField
          profile={{displayName: club.name, photoUrl: club.logoUrl}}
          label={t('clubs.fields.logo')}
          isSaving={setLogo.isPending}
          onChange={logoUrl => setLogo.run({logoUrl})}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('clubs.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormControl control={control} name="city">
          {props => <CityField {...props} />}
        </FormControl>
        <FormTextField
          multiline
          control={control}
          name="bio"
          label={t('clubs.fields.bio')}
          characterLimit={MAX_BIO_LENGTH}
        />
        <VerificationLink verification={club.verification} />
      </ScrollContent>
      <Footer>
        <FormError control={control} hasFieldSummary />
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
