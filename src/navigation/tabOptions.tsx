import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import TabBarItem, {type TabDefinition} from '../components/tabs/TabBarItem';

export function createTabOptions(
  definition: TabDefinition,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <TabBarItem {...definition} isFocused={focused} />
    ),
  };
}
