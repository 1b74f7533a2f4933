import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {commonStyles} from '../../styles/commonStyles';
import {
  avatarSizes,
  colors,
  opacities,
  radii,
  spacing,
} from '../../styles/tokens';
import Column from './Column';
import Row from './Row';

const PULSE_DURATION_MS = 800;

/** Pulsing rows that are shown while data loads. */
export default function Skeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(opacities.disabled, {duration: PULSE_DURATION_MS});
    opacity.value = withRepeat(fade, -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, pulseStyle]}>
      {Array.from({length: rowCount}, (_item, index) => (
        <Row key={index} gap="md">
          <View style={styles.circle} />
          <Column style={commonStyles.fill}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.xxl, padding: spacing.lg},
  circle: {
    width: avatarSizes.row,
    height: avatarSizes.row,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  line: {
    width: '80%',
    height: spacing.md,
    borderRadius: radii.tag,
    backgroundColor: colors.raised,
  },
  shortLine: {width: '45%'},
});
