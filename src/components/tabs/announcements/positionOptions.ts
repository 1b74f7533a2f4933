import {t} from 'i18next';
import {POSITIONS, type Position} from '../../../../domain/profiles/positions';
import type {Option} from '../../ui/OptionSheet';

export function getPositionOptions(): Option<Position>[] {
  return POSITIONS.map(value => ({
    value,
    label: t(`common.positions.${value}`),
  }));
}
