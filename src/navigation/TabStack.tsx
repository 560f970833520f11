import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/config/routes';
import { EntriesScreen } from '@/features/entries/screens/EntriesScreen';
import { EntryFormScreen } from '@/features/entries/screens/EntryFormScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/** Every tab registers every screen, so a screen always opens inside the current tab. */
export function TabStack({ rootScreen }: { rootScreen: keyof StackParamList }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={rootScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Entries" getComponent={() => EntriesScreen} />
      <Stack.Screen name="EntryForm" getComponent={() => EntryFormScreen} />
    </Stack.Navigator>
  );
}
