import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/config/routes';
import { AllocationFormScreen } from '@/features/allocation/screens/AllocationFormScreen';
import { AllocationScreen } from '@/features/allocation/screens/AllocationScreen';
import { EntriesScreen } from '@/features/entries/screens/EntriesScreen';
import { EntryFormScreen } from '@/features/entries/screens/EntryFormScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { ServiceFormScreen } from '@/features/maintenance/screens/ServiceFormScreen';
import { VehicleDetailScreen } from '@/features/maintenance/screens/VehicleDetailScreen';
import { ReminderFormScreen } from '@/features/vehicles/screens/ReminderFormScreen';
import { VehicleFormScreen } from '@/features/vehicles/screens/VehicleFormScreen';
import { VehicleListScreen } from '@/features/vehicles/screens/VehicleListScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/** Every tab registers every screen, so a screen always opens inside the current tab. */
export function TabStack({ rootScreen }: { rootScreen: keyof StackParamList }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={rootScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Entries" getComponent={() => EntriesScreen} />
      <Stack.Screen name="EntryForm" getComponent={() => EntryFormScreen} />
      <Stack.Screen name="Allocation" getComponent={() => AllocationScreen} />
      <Stack.Screen name="AllocationForm" getComponent={() => AllocationFormScreen} />
      <Stack.Screen name="VehicleList" getComponent={() => VehicleListScreen} />
      <Stack.Screen name="VehicleDetail" getComponent={() => VehicleDetailScreen} />
      <Stack.Screen name="VehicleForm" getComponent={() => VehicleFormScreen} />
      <Stack.Screen name="ServiceForm" getComponent={() => ServiceFormScreen} />
      <Stack.Screen name="ReminderForm" getComponent={() => ReminderFormScreen} />
    </Stack.Navigator>
  );
}
