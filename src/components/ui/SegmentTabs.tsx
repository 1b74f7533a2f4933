import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/tokens';
import CountBadge from './CountBadge';
import Icon, {type IconGlyph} from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

export interface Segment<Value> {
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

/** Text tabs with an underline. */
export default function SegmentTabs<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row
      role="tablist"
      gap="none"
      align="stretch"
      style={commonStyles.borderBottom}>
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
            {segment.icon && <Icon glyph={segment.icon} color={color} />}
            <Typography
              variant="bodyStrong"
              color={color}
              align="center"
              style={commonStyles.shrink}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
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
