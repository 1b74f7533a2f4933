import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DateInput, DateInputOptions, DateWheelProps} from '../types';

// The picker runs in UTC, so the phone's time zone and Turkey's historical
// offsets cannot move the selected day or time.

export function toPickerDate({mode, value}: DateInputOptions): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2020-01-01T${value}:00Z`,
  );
}

export function fromPickerDate(
  mode: DateInputOptions['mode'],
  date: Date,
): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function Wheel({
  mode,
  value,
  language,
  onChange,
}: DateWheelProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={toPickerDate({mode, value})}
      display="spinner"
      themeVariant="dark"
      timeZoneName="UTC"
      locale={language === 'en' ? 'en-GB' : 'tr-TR'}
      onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
    />
  );
}

function openDialog(options: DateInputOptions): Promise<string | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode: options.mode,
      value: toPickerDate(options),
      display: 'spinner',
      is24Hour: true,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) =>
        resolve(fromPickerDate(options.mode, date)),
      onDismiss: () => resolve(null),
    });
  });
}

export const dateInput: DateInput =
  Platform.OS === 'android'
    ? {kind: 'dialog', openDialog}
    : {kind: 'wheel', Wheel};
