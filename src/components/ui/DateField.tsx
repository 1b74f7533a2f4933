import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/core/useDisclosure';
import {useLanguage} from '../../hooks/core/useLanguage';
import {usePlatform} from '../../hooks/core/usePlatform';
import type {DateInputOptions} from '../../platform/types';
import {commonStyles} from '../../styles/commonStyles';
import {formatFullDate} from '../../utils/formatTime';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import ErrorText from './ErrorText';
import type {FieldProps} from './Field';
import PickerField from './PickerField';
import Sheet from './Sheet';

interface Props extends FieldProps, DateInputOptions {
  /** Shows the wheel in the form itself, on platforms that have one. */
  isInline?: boolean;
  valueLabel?: string;
  onChange(value: string): void;
}

export default function DateField({
  mode,
  value,
  isInline = false,
  valueLabel = mode === 'date' ? formatFullDate(value) : value,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {dateInput} = usePlatform();
  const language = useLanguage();
  const sheet = useDisclosure();

  if (dateInput.kind === 'dialog') {
    const openDialog = async (): Promise<void> =>
      onChange((await dateInput.openDialog({mode, value})) ?? value);
    return (
      <PickerField
        {...fieldProps}
        valueLabel={valueLabel}
        onPress={openDialog}
      />
    );
  }

  const wheel = (
    <Card
      role="group"
      aria-label={fieldProps.label}
      style={commonStyles.center}>
      <dateInput.Wheel
        mode={mode}
        value={value}
        language={language}
        onChange={onChange}
      />
    </Card>
  );
  if (isInline) {
    return (
      <Column>
        {wheel}
        <ErrorText message={fieldProps.error} />
      </Column>
    );
  }
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={valueLabel}
        onPress={sheet.open}
      />
      <Sheet
        title={fieldProps.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}>
        {wheel}
      </Sheet>
    </>
  );
}
