import {t} from 'i18next';
import {POSITIONS, type Position} from '../../domain/profiles/positions';

export function getPositionOptions(): {value: Position; label: string}[] {
  return POSITIONS.map(value => ({
    value,
    label: t(`common.positions.${value}`),
  }));
}
