import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {formatFieldError} from '../../utils/formatRefusal';

export interface ControlProps<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

interface Props<
  Input extends FieldValues,
  Name extends FieldPath<Input>,
  Output,
> {
  control: Control<Input, unknown, Output>;
  name: Name;
  children(props: ControlProps<FieldPathValue<Input, Name>>): ReactElement;
}

/** Connects any input that takes `value`, `error` and `onChange` to a form field. */
export default function FormControl<
  Input extends FieldValues,
  Name extends FieldPath<Input>,
  Output,
>({control, name, children}: Props<Input, Name, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return children({
    value: field.value,
    error: formatFieldError(fieldState.error),
    onChange: field.onChange,
  });
}
