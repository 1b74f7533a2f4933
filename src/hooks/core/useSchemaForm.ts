import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod/v3';
import type {RefusalData} from '../../../domain/refusal';
import {toIssueMessage} from '../../../domain/validation';

export type SchemaForm<
  Input extends FieldValues,
  Output = Input,
> = UseFormReturn<Input, unknown, Output>;

/** A form that is validated by the same schema as the server uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema as z.ZodEffects<z.ZodTypeAny, Output, Input>),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}

/** Shows `refusal` beside its field if `form` has that field, and otherwise in `FormError`. */
export function setFormRefusal<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  {code, params, field}: RefusalData,
): void {
  const isFormField = field !== undefined && field in form.getValues();
  form.setError(isFormField ? (field as FieldPath<Input>) : 'root', {
    message: toIssueMessage(code, params),
  });
}
