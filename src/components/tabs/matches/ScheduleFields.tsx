import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_KEEPER_COUNT,
  MAX_MISSING_COUNT,
} from '../../../../domain/matches/details';
import type {MatchFormApi} from '../../../hooks/matches/useMatchForm';
import CountField from '../../ui/CountField';
import DateTimeFields from '../../ui/DateTimeFields';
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
      <DateTimeFields
        form={form}
        dateLabel={t('matches.fields.date')}
        timeLabel={t('matches.fields.time')}
      />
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
