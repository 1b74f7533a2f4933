import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {sizes, spacing} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  icon?: IconGlyph;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress(): void;
}

/** A pressable row of a menu or settings list. Its container sets the horizontal padding. */
export default function ListRow({
  label,
  description,
  icon,
  trailing,
  isDestructive = false,
  ...touchableProps
}: Props): ReactElement {
  const color = isDestructive ? 'danger' : 'ink';
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {icon && <Icon glyph={icon} color={color} />}
      <View style={commonStyles.fill}>
        <Typography color={color}>{label}</Typography>
        {description !== undefined && (
          <Typography variant="meta" color="muted">
            {description}
          </Typography>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
