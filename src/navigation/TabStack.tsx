import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/config/routes';
import { AllocationFormScreen } from '@/features/allocation/screens/AllocationFormScreen';
import { AllocationScreen } from '@/features/allocation/screens/AllocationScreen';
import { CommunityScreen } from '@/features/community/screens/CommunityScreen';
import { EntriesScreen } from '@/features/entries/screens/EntriesScreen';
import { EntryFormScreen } from '@/features/entries/screens/EntryFormScreen';
import { GuideListScreen } from '@/features/guides/screens/GuideListScreen';
import { GuideScreen } from '@/features/guides/screens/GuideScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { LookupListScreen } from '@/features/lookups/screens/LookupListScreen';
import { ServiceFormScreen } from '@/features/maintenance/screens/ServiceFormScreen';
import { VehicleDetailScreen } from '@/features/maintenance/screens/VehicleDetailScreen';
import { MoreScreen } from '@/features/more/screens/MoreScreen';
import { RecurringExpenseFormScreen } from '@/features/recurring-expenses/screens/RecurringExpenseFormScreen';
import { RecurringExpenseListScreen } from '@/features/recurring-expenses/screens/RecurringExpenseListScreen';
import { RideCheckScreen } from '@/features/ride-check/screens/RideCheckScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { CurrencyScreen } from '@/features/settings/screens/CurrencyScreen';
import { LocaleScreen } from '@/features/settings/screens/LocaleScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StatisticsScreen } from '@/features/statistics/screens/StatisticsScreen';
import { ReminderFormScreen } from '@/features/vehicles/screens/ReminderFormScreen';
import { VehicleFormScreen } from '@/features/vehicles/screens/VehicleFormScreen';
import { VehicleListScreen } from '@/features/vehicles/screens/VehicleListScreen';
import { WorkLogFormScreen } from '@/features/work-logs/screens/WorkLogFormScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/**
 * Every tab registers every screen, so a screen always opens inside the current tab. With Metro's
 * inline requires, `getComponent` defers a screen's modules until it first opens.
 */
export function TabStack({ rootScreen }: { rootScreen: keyof StackParamList }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={rootScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Entries" getComponent={() => EntriesScreen} />
      {/* An edit, and a deep link with its new routeId, never reuse a form that is already mounted. */}
      <Stack.Screen
        name="EntryForm"
        getComponent={() => EntryFormScreen}
        getId={({ params }) => params.routeId ?? params.entryId}
      />
      <Stack.Screen name="Allocation" getComponent={() => AllocationScreen} />
      <Stack.Screen name="AllocationForm" getComponent={() => AllocationFormScreen} />
      <Stack.Screen name="VehicleList" getComponent={() => VehicleListScreen} />
      <Stack.Screen name="VehicleDetail" getComponent={() => VehicleDetailScreen} />
      <Stack.Screen name="VehicleForm" getComponent={() => VehicleFormScreen} />
      <Stack.Screen name="ServiceForm" getComponent={() => ServiceFormScreen} />
      <Stack.Screen name="ReminderForm" getComponent={() => ReminderFormScreen} />
      <Stack.Screen name="More" getComponent={() => MoreScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Locale" getComponent={() => LocaleScreen} />
      <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
      <Stack.Screen name="LookupList" getComponent={() => LookupListScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="GuideList" getComponent={() => GuideListScreen} />
      <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
      <Stack.Screen name="Community" getComponent={() => CommunityScreen} />
      <Stack.Screen name="WorkLogForm" getComponent={() => WorkLogFormScreen} />
      <Stack.Screen name="Statistics" getComponent={() => StatisticsScreen} />
      <Stack.Screen name="RideCheck" getComponent={() => RideCheckScreen} />
      <Stack.Screen name="RecurringExpenseList" getComponent={() => RecurringExpenseListScreen} />
      <Stack.Screen name="RecurringExpenseForm" getComponent={() => RecurringExpenseFormScreen} />
    </Stack.Navigator>
  );
}
