import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadows, spacing, useTheme } from '../theme';
import { TabBarItem } from './TabBarItem';
import type { TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  function selectTab(routeIndex: number): void {
    const route = state.routes[routeIndex];
    // The stack of the selected tab handles tabPress by popping to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeIndex !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        shadows.tabBar,
        { backgroundColor: colors.surfaceBright, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, routeIndex) => (
        <TabBarItem
          key={route.key}
          name={route.name as TabName}
          isSelected={routeIndex === state.index}
          onPress={() => selectTab(routeIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
});
