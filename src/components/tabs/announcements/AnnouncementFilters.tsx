import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AnnouncementFilter} from '../../../../domain/announcements/commands';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {spacing} from '../../../styles/tokens';
import {getPositionOptions} from '../../../utils/positionOptions';
import Chip from '../../ui/Chip';
import {CITY_OPTIONS} from '../../ui/CityField';
import OptionSheet, {type Option} from '../../ui/OptionSheet';
import Row from '../../ui/Row';

export interface FilterProps {
  filter: AnnouncementFilter;
  onFilterChange(filter: AnnouncementFilter): void;
}

interface FilterChipProps<Value> {
  title: string;
  /** The label of the null value, which matches everything. */
  unsetLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({
  title,
  unsetLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const label =
    options.find(option => option.value === value)?.label ?? unsetLabel;
  return (
    <>
      <Chip
        hasChevron
        isSelected={value !== null}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet
        title={title}
        isOpen={sheet.isOpen}
        options={[{value: null, label: unsetLabel}, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

export default function AnnouncementFilters({
  filter,
  onFilterChange,
}: FilterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row isWrapping style={styles.chips}>
      <FilterChip
        title={t('common.city')}
        unsetLabel={t('announcements.filters.allCities')}
        options={CITY_OPTIONS}
        value={filter.city}
        onChange={city => onFilterChange({...filter, city})}
      />
      <FilterChip
        title={t('common.position')}
        unsetLabel={t('announcements.filters.allPositions')}
        options={getPositionOptions()}
        value={filter.position}
        onChange={position => onFilterChange({...filter, position})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
