import type {ReactElement} from 'react';
import {StyleSheet, View, ScrollView} from 'react-native';
import {useIsLargeText} from '../../hooks/core/useIsLargeText';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/tokens';
import CountBadge from './CountBadge';
import Icon, {type IconGlyph} from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconGlyph;
  count?: number;
  isCountMuted?: boolean;
}

interface Props<Value> {
  segments: Segment<NoInfer<Value>>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Text tabs with an underline. They scroll if their labels do not fit. */
export default function SegmentTabs<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[commonStyles.borderBottom, styles.viewport]}
      contentContainerStyle={styles.tabs}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'ink' : 'muted';
        return (
          <Touchable
            key={segment.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.tab}>
            {segment.icon && !isLargeText && (
              <Icon glyph={segment.icon} color={color} />
            )}
            <Typography
              variant="bodyStrong"
              color={color}
              maxFontSizeMultiplier={1.2}>
              {segment.label}
            </Typography>
            <CountBadge
              count={segment.count ?? 0}
              isMuted={segment.isCountMuted}
            />
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 0, flexShrink: 0},
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  underline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: sizes.underline,
    backgroundColor: colors.ink,
  },
});
