import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

interface Props {
  label: string;
  valueLabel: string;
  onPress(): void;
}

export default function FilterTile({
  label,
  valueLabel,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}`}
      onPress={onPress}
      style={styles.tile}>
      <View style={commonStyles.fill}>
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {label}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {valueLabel}
        </Typography>
      </View>
      <Icon glyph={ChevronDown} size="inline" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
