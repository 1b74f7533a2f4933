import type {ReactElement} from 'react';
import {toggleItem} from '../../utils/toggleItem';
import Chip from './Chip';
import Field, {type FieldProps} from './Field';
import type {ControlProps} from './FormControl';
import type {Option} from './OptionSheet';
import Row from './Row';

interface Props<Value> extends FieldProps, ControlProps<Value[]> {
  options: Option<Value>[];
}

/** A multiple-choice field. `value` keeps the order of selection. */
export default function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row role="group" aria-label={fieldProps.label} isWrapping>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </Row>
    </Field>
  );
}
