import dayjs, {type Dayjs} from 'dayjs';
import type {CSSProperties, ReactElement} from 'react';
import type {DateWheelProps} from '../../../src/platform/types';
import {colors, fonts} from '../../../src/styles/tokens';

interface WheelColumn {
  unit: 'date' | 'month' | 'year' | 'hour' | 'minute';
  format: string;
  label: {tr: string; en: string};
  values: number[];
}

function createRange(start: number, count: number, step: number = 1): number[] {
  return Array.from({length: count}, (_item, index) => start + index * step);
}

function getColumns(mode: DateWheelProps['mode'], date: Dayjs): WheelColumn[] {
  if (mode === 'time') {
    return [
      {
        unit: 'hour',
        format: 'HH',
        label: {tr: 'Saat', en: 'Hour'},
        values: createRange(0, 24),
      },
      {
        unit: 'minute',
        format: 'mm',
        label: {tr: 'Dakika', en: 'Minute'},
        values: createRange(0, 60),
      },
    ];
  }
  return [
    {
      unit: 'date',
      format: 'D',
      label: {tr: 'Gün', en: 'Day'},
      values: createRange(1, date.daysInMonth()),
    },
    {
      unit: 'month',
      format: 'MMMM',
      label: {tr: 'Ay', en: 'Month'},
      values: createRange(0, 12),
    },
    {
      unit: 'year',
      format: 'YYYY',
      label: {tr: 'Yıl', en: 'Year'},
      values: createRange(dayjs().year() - 100, 102),
    },
  ];
}

/** The browser's equivalent of the iOS date wheel: a select between its neighbouring values. */
export default function DateWheel({
  mode,
  value,
  language,
  onChange,
}: DateWheelProps): ReactElement {
  const date = dayjs(
    mode === 'date' ? `${value}T12:00` : `2020-01-01T${value}`,
  ).locale(language);
  return (
    <div style={styles.wheel}>
      <div style={styles.highlight} />
      {getColumns(mode, date).map(({unit, format, label, values}) => {
        const selectedValue = date.get(unit);
        const formatValue = (option: number): string =>
          date.set(unit, option).format(format);
        const selectValue = (option: number): void =>
          onChange(
            date
              .set(unit, option)
              .format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'),
          );
        const renderNeighbour = (option: number): ReactElement => (
          <div
            aria-hidden
            style={styles.neighbour}
            onClick={() => values.includes(option) && selectValue(option)}>
            {values.includes(option) && formatValue(option)}
          </div>
        );
        return (
          <div key={unit} style={styles.column}>
            {renderNeighbour(selectedValue - 1)}
            <select
              aria-label={language === 'en' ? label.en : label.tr}
              value={selectedValue}
              onChange={event => selectValue(Number(event.target.value))}
              style={styles.select}>
              {values.map(option => (
                <option key={option} value={option}>
                  {formatValue(option)}
                </option>
              ))}
            </select>
            {renderNeighbour(selectedValue + 1)}
          </div>
        );
      })}
    </div>
  );
}

const styles = {
  wheel: {
    position: 'relative',
    display: 'flex',
    alignSelf: 'stretch',
    padding: 8,
  },
  highlight: {
    position: 'absolute',
    inset: '56px 8px',
    borderRadius: 8,
    background: colors.raised,
  },
  column: {position: 'relative', flex: 1, minWidth: 0, textAlign: 'center'},
  neighbour: {
    height: 48,
    color: colors.muted,
    font: `16px/48px ${fonts.regular}`,
    cursor: 'pointer',
    userSelect: 'none',
  },
  select: {
    width: '100%',
    height: 48,
    border: 0,
    borderRadius: 8,
    appearance: 'none',
    background: colors.raised,
    color: colors.ink,
    font: `20px ${fonts.bold}`,
    textAlign: 'center',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
