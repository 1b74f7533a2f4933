import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {commonStyles} from '../../styles/commonStyles';
import Field, {fieldStyles, type FieldProps} from './Field';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface Props extends FieldProps {
  valueLabel: string | undefined;
  onPress(): void;
}

/** A field that opens a picker. */
export default function PickerField({
  valueLabel,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const text = valueLabel ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          fieldProps.error !== undefined && fieldStyles.invalid,
        ]}>
        <Typography
          color={valueLabel ? 'ink' : 'muted'}
          style={commonStyles.fill}>
          {text}
        </Typography>
        <Icon glyph={ChevronDown} size="inline" color="muted" />
      </Touchable>
    </Field>
  );
}
