import type {ReactElement} from 'react';
import {useDisclosure} from '../../hooks/core/useDisclosure';
import type {FieldProps} from './Field';
import OptionSheet, {type Option} from './OptionSheet';
import PickerField from './PickerField';

interface Props<Value> extends FieldProps {
  value: Value | null;
  options: Option<Value>[];
  onChange(value: Value): void;
}

export default function SelectField<Value>({
  value,
  options,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={sheet.isOpen}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
