import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type common from '../../locales/common/tr';
import {spacing} from '../../styles/tokens';
import Column from '../ui/Column';
import CountBadge from '../ui/CountBadge';
import Icon, {type IconGlyph} from '../ui/Icon';
import Typography from '../ui/Typography';

export interface TabDefinition {
  labelKey: keyof typeof common.tabs;
  icon: IconGlyph;
  useBadgeCount?(): number;
}

export default function TabBarItem({
  labelKey,
  icon,
  useBadgeCount = () => 0,
  isFocused,
}: TabDefinition & {isFocused: boolean}): ReactElement {
  const {t} = useTranslation();
  const badgeCount = useBadgeCount();
  const color = isFocused ? 'ink' : 'muted';
  return (
    <Column gap="xs" align="center">
      <Icon glyph={icon} size="bar" color={color} isBold={isFocused} />
      <Typography
        variant={isFocused ? 'labelStrong' : 'label'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {t(`common.tabs.${labelKey}`)}
      </Typography>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: '50%',
    marginLeft: spacing.xs,
  },
});
