import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { TabParamList } from '@/config/routes';
import { useActiveColorScheme, useColors } from '@/theme/ThemeProvider';

import { AppEffects } from './AppEffects';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

export function AppNavigator(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const { background } = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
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
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
