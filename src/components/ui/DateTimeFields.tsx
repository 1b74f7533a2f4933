import type {ReactElement} from 'react';
import type {FieldPath} from 'react-hook-form';
import {toTimestamp} from '../../../domain/time';
import type {SchemaForm} from '../../hooks/core/useSchemaForm';
import {formatDay} from '../../utils/formatTime';
import DateField from './DateField';
import EqualColumns from './EqualColumns';
import FormControl from './FormControl';

interface DateTimeValues {
  date: string;
  time: string;
}

interface Props<Input extends DateTimeValues, Output> {
  form: SchemaForm<Input, Output>;
  dateLabel: string;
  timeLabel: string;
}

/** The form's `date` and `time`. An error about their combination belongs to `date`. */
export default function DateTimeFields<Input extends DateTimeValues, Output>({
  form,
  dateLabel,
  timeLabel,
}: Props<Input, Output>): ReactElement {
  const dateName = 'date' as FieldPath<Input>;
  const timeName = 'time' as FieldPath<Input>;
  return (
    <EqualColumns>
      <FormControl control={form.control} name={dateName}>
        {props => (
          <DateField
            {...props}
            mode="date"
            label={dateLabel}
            valueLabel={formatDay(toTimestamp(props.value), Date.now())}
          />
        )}
      </FormControl>
      <FormControl control={form.control} name={timeName}>
        {props => (
          <DateField
            {...props}
            mode="time"
            label={timeLabel}
            onChange={time => {
              props.onChange(time as typeof props.value);
              form.clearErrors(dateName);
            }}
          />
        )}
      </FormControl>
    </EqualColumns>
  );
}
