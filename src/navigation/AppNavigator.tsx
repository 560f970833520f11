import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/config/routes';
import { useActiveColorScheme, useColors } from '@/theme/ThemeProvider';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

export function AppNavigator(): ReactNode {
  const { background } = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name, rootScreen }) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack rootScreen={rootScreen} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
