import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, iconSizes, sizes} from '../../styles/tokens';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <Row
      role="tablist"
      gap="none"
      style={[commonStyles.borderTop, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const selectTab = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={selectTab}
            style={styles.tab}>
            {descriptors[route.key]?.options.tabBarIcon?.({
              focused,
              color: colors.ink,
              size: iconSizes.bar,
            })}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1, justifyContent: 'center', minHeight: sizes.tabBar},
});
