import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_DESCRIPTION_LENGTH,
  type AnnouncementFormValues,
} from '../../../../domain/announcements/details';
import {useAnnouncementForm} from '../../../hooks/announcements/useAnnouncementForm';
import {getPositionOptions} from '../../../utils/positionOptions';
import Button from '../../ui/Button';
import CityField from '../../ui/CityField';
import Footer from '../../ui/Footer';
import FormControl from '../../ui/FormControl';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import ScrollContent from '../../ui/ScrollContent';
import SelectField from '../../ui/SelectField';

interface Props {
  initialValues: AnnouncementFormValues;
  /** Undefined for a new announcement. */
  announcementId?: string;
}

export default function AnnouncementForm({
  initialValues,
  announcementId,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {
    form: {control},
    isPending,
    submit,
  } = useAnnouncementForm(initialValues, announcementId);
  return (
    <>
      <ScrollContent>
        <FormControl control={control} name="position">
          {props => (
            <SelectField
              {...props}
              label={t('common.position')}
              options={getPositionOptions()}
            />
          )}
        </FormControl>
        <FormControl control={control} name="city">
          {props => <CityField {...props} />}
        </FormControl>
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('announcements.fields.description')}
          hint={t('announcements.fields.descriptionHint')}
          characterLimit={MAX_DESCRIPTION_LENGTH}
        />
      </ScrollContent>
      <Footer>
        <FormError control={control} />
        <Button
          label={t(announcementId ? 'common.save' : 'announcements.post')}
          isLoading={isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
