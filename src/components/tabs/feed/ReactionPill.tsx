import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Icon, {type IconGlyph} from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

interface Props {
  icon: IconGlyph;
  label: string;
  accessibilityLabel?: string;
  /** Makes the pill a toggle. */
  isSelected?: boolean;
  trailingIcon?: IconGlyph;
  onPress(): void;
}

export default function ReactionPill({
  icon,
  label,
  accessibilityLabel,
  isSelected,
  trailingIcon,
  onPress,
}: Props): ReactElement {
  const color = isSelected ? 'accent' : 'ink';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={commonStyles.center}>
      <Row style={[styles.pill, isSelected && styles.selected]}>
        <Icon glyph={icon} size="inline" color={color} isFilled={isSelected} />
        <Typography variant="metaStrong" color={color}>
          {label}
        </Typography>
        {trailingIcon && (
          <Icon glyph={trailingIcon} size="small" color={color} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  selected: {backgroundColor: colors.accentWash},
});
