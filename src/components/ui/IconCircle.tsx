import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {avatarSizes, colors, radii, sizes} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';

interface Props {
  icon: IconGlyph;
  size?: keyof typeof avatarSizes;
  /** Draws a dashed accent outline, which marks something open or awaited. */
  isDashed?: boolean;
  isFilled?: boolean;
}

export default function IconCircle({
  icon,
  size = 'row',
  isDashed,
  isFilled,
}: Props): ReactElement {
  const diameter = avatarSizes[size];
  return (
    <View
      style={[
        commonStyles.center,
        styles.circle,
        isDashed && styles.dashed,
        {width: diameter, height: diameter},
      ]}>
      <Icon
        glyph={icon}
        size={size === 'profile' ? 'large' : 'row'}
        color={isDashed ? 'accent' : 'body'}
        isFilled={isFilled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {borderRadius: radii.round, backgroundColor: colors.raised},
  dashed: {
    backgroundColor: colors.transparent,
    borderWidth: sizes.outline,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
