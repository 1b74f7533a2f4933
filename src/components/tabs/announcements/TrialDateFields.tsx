import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toTimestamp} from '../../../../domain/time';
import type {OfferFormApi} from '../../../hooks/announcements/useOfferForm';
import {formatDay} from '../../../utils/formatTime';
import Checkbox from '../../ui/Checkbox';
import Column from '../../ui/Column';
import DateField from '../../ui/DateField';
import EqualColumns from '../../ui/EqualColumns';
import FormControl from '../../ui/FormControl';

export default function TrialDateFields({
  form: {control},
}: {
  form: OfferFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const hasTrialDate = useWatch({control, name: 'hasTrialDate'});
  return (
    <Column>
      <FormControl control={control} name="hasTrialDate">
        {props => (
          <Checkbox {...props} label={t('announcements.offer.hasTrialDate')} />
        )}
      </FormControl>
      {hasTrialDate && (
        <EqualColumns>
          <FormControl control={control} name="date">
            {props => (
              <DateField
                {...props}
                mode="date"
                label={t('announcements.offer.date')}
                valueLabel={formatDay(toTimestamp(props.value), Date.now())}
              />
            )}
          </FormControl>
          <FormControl control={control} name="time">
            {props => (
              <DateField
                {...props}
                mode="time"
                label={t('announcements.offer.time')}
              />
            )}
          </FormControl>
        </EqualColumns>
      )}
    </Column>
  );
}
