import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {OfferFormApi} from '../../../hooks/announcements/useOfferForm';
import Checkbox from '../../ui/Checkbox';
import Column from '../../ui/Column';
import DateTimeFields from '../../ui/DateTimeFields';
import FormControl from '../../ui/FormControl';

export default function TrialDateFields({
  form,
}: {
  form: OfferFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const hasTrialDate = useWatch({control, name: 'hasTrialDate'});
  return (
    <Column>
      <FormControl control={control} name="hasTrialDate">
        {props => (
          <Checkbox {...props} label={t('announcements.offer.hasTrialDate')} />
        )}
      </FormControl>
      {hasTrialDate && (
        <DateTimeFields
          form={form}
          dateLabel={t('announcements.offer.date')}
          timeLabel={t('announcements.offer.time')}
        />
      )}
    </Column>
  );
}
