import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import OptionSheet, {type Option} from '../../ui/OptionSheet';
import FilterTile from './FilterTile';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  /** Null matches any value. */
  value: Value | null;
  onChange(value: Value | null): void;
}

export default function OptionFilter<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const anyOption = {value: null, label: t('scouting.any')};
  const selectedOption =
    options.find(option => option.value === value) ?? anyOption;
  return (
    <>
      <FilterTile
        label={label}
        valueLabel={selectedOption.label}
        onPress={sheet.open}
      />
      <OptionSheet<Value | null>
        title={label}
        isOpen={sheet.isOpen}
        options={[anyOption, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
