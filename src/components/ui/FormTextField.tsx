import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {formatFieldError} from '../../utils/formatRefusal';
import TextField, {type TextFieldProps} from './TextField';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface Props<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export default function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Input, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={formatFieldError(fieldState.error)}
      onChangeText={field.onChange}
    />
  );
}
