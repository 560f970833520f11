import type { IconName } from '@/components/ui/Icon';
import type { StackParamList, TabName } from '@/config/routes';
import type { Messages } from '@/i18n/messages/en';

export interface TabDefinition {
  name: TabName;
  rootScreen: keyof StackParamList;
  labelKey: keyof Messages['common']['tabs'];
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly TabDefinition[] = [
  {
    name: 'HomeTab',
    rootScreen: 'Home',
    labelKey: 'home',
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'EntriesTab',
    rootScreen: 'Entries',
    labelKey: 'entries',
    icon: 'list-outline',
    activeIcon: 'list',
  },
  {
    name: 'AllocationTab',
    rootScreen: 'Allocation',
    labelKey: 'allocation',
    icon: 'pie-chart-outline',
    activeIcon: 'pie-chart',
  },
  {
    name: 'VehicleTab',
    rootScreen: 'VehicleList',
    labelKey: 'vehicle',
    icon: 'speedometer-outline',
    activeIcon: 'speedometer',
  },
  {
    name: 'MoreTab',
    rootScreen: 'More',
    labelKey: 'more',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
];
