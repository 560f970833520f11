import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isTabBarHidden, type TabName } from '@/config/routes';
import { createStylesHook } from '@/theme/create-styles-hook';

import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const activeRoute = state.routes[state.index];
  const isHidden = activeRoute && isTabBarHidden(getFocusedRouteNameFromRoute(activeRoute));

  function handlePress(name: TabName): void {
    const { routes, index } = navigation.getState();
    // The stack of the active tab handles this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    if (name !== routes[index]?.name) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }, isHidden && styles.hidden]}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === state.index}
          onPress={handlePress}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
}));
