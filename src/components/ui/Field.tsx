import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Column from './Column';
import ErrorText from './ErrorText';
import Typography from './Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any input. */
export default function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Column>
      <Typography variant="metaStrong" color="body">
        {label}
      </Typography>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && error === undefined && (
        <Typography variant="meta" color="muted">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.ink},
  invalid: {borderColor: colors.danger},
});
