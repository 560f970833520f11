import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '@/utils/dates';

import type { GuideId } from './guide-ids';

/** The routes of every tab's stack. */
export type StackParamList = {
  Home: undefined;
  Entries: undefined;
  EntryForm: {
    kind: 'earning' | 'expense';
    entryId?: string;
    date?: CalendarDate;
    routeId?: string;
  };
  Allocation: undefined;
  AllocationForm: undefined;
  VehicleList: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId?: string };
  ServiceForm: { vehicleId: string; recordId?: string; serviceType?: string; odometerKm?: number };
  ReminderForm: { vehicleId: string; reminderId?: string };
  WorkLogForm: { date: CalendarDate };
  More: undefined;
  /** Without parameters, it shows the current week. */
  Statistics: { monthStartDate: CalendarDate } | undefined;
  RideCheck: undefined;
  RecurringExpenseList: undefined;
  RecurringExpenseForm: { ruleId?: string };
  Settings: undefined;
  Locale: undefined;
  Currency: undefined;
  LookupList: { kind: 'platform' | 'category' };
  About: undefined;
  GuideList: undefined;
  Guide: { guideId: GuideId };
  Community: undefined;
};

export type TabName = 'HomeTab' | 'EntriesTab' | 'AllocationTab' | 'VehicleTab' | 'MoreTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** A route whose name ends in "Form" takes the whole screen. */
export function isTabBarHidden(routeName: string | undefined): boolean {
  return routeName?.endsWith('Form') ?? false;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- useNavigation reads its types from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
