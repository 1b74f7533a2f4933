import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_KEEPER_COUNT,
  MAX_MISSING_COUNT,
} from '../../../../domain/matches/details';
import {toTimestamp} from '../../../../domain/time';
import type {MatchFormApi} from '../../../hooks/matches/useMatchForm';
import {formatDay} from '../../../utils/formatTime';
import CountField from '../../ui/CountField';
import DateField from '../../ui/DateField';
import EqualColumns from '../../ui/EqualColumns';
import FormControl from '../../ui/FormControl';

export default function ScheduleFields({
  form,
}: {
  form: MatchFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  return (
    <>
      <EqualColumns>
        <FormControl control={control} name="date">
          {props => (
            <DateField
              {...props}
              mode="date"
              label={t('matches.fields.date')}
              valueLabel={formatDay(toTimestamp(props.value), Date.now())}
            />
          )}
        </FormControl>
        <FormControl control={control} name="time">
          {props => (
            <DateField
              {...props}
              mode="time"
              label={t('matches.fields.time')}
              onChange={time => {
                props.onChange(time);
                form.clearErrors('date');
              }}
            />
          )}
        </FormControl>
      </EqualColumns>
      <EqualColumns>
        <FormControl control={control} name="missingCount">
          {props => (
            <CountField
              {...props}
              label={t('matches.fields.missingCount')}
              minimum={1}
              maximum={MAX_MISSING_COUNT}
            />
          )}
        </FormControl>
        <FormControl control={control} name="keeperCount">
          {props => (
            <CountField
              {...props}
              label={t('matches.fields.keeperCount')}
              minimum={0}
              maximum={MAX_KEEPER_COUNT}
            />
          )}
        </FormControl>
      </EqualColumns>
    </>
  );
}
