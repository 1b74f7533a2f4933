import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

interface Props {
  label: string;
  onPress(): void;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  icon?: IconGlyph;
  /** Shows that the chip opens a picker. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  isSelected,
  icon = isSelected ? Check : undefined,
  hasChevron = false,
  accessibilityLabel,
}: Props): ReactElement {
  const color = isSelected ? 'accent' : 'ink';
  const isToggle = isSelected !== undefined && !hasChevron;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={commonStyles.center}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon glyph={icon} size="inline" color={color} />}
        <Typography variant="metaStrong" color={color}>
          {label}
        </Typography>
        {hasChevron && <Icon glyph={ChevronDown} size="inline" color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  selected: {backgroundColor: colors.accentWash},
});
