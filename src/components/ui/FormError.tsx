import type {ReactElement} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatFieldError} from '../../utils/formatRefusal';
import ErrorText from './ErrorText';

interface Props<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Also points to field errors, which can be out of view in a long form. */
  hasFieldSummary?: boolean;
}

/** Shows the refusal that belongs to no single field. Put it above the submit button. */
export default function FormError<Input extends FieldValues, Output>({
  control,
  hasFieldSummary = false,
}: Props<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const hasErrors = Object.keys(errors).length > 0;
  const summary =
    hasFieldSummary && hasErrors ? t('common.checkFields') : undefined;
  return <ErrorText message={formatFieldError(errors.root) ?? summary} />;
}
