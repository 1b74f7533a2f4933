import type {ReactElement} from 'react';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import type {IconGlyph} from '../../ui/Icon';
import OptionSheet, {type Option} from '../../ui/OptionSheet';
import LinkRow from './LinkRow';

interface Props<Value> {
  label: string;
  icon: IconGlyph;
  value: Value;
  options: Option<Value>[];
  onChange(value: Value): void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export default function ChoiceRow<Value>({
  label,
  icon,
  value,
  options,
  onChange,
}: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        description={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
