import { Platform } from 'react-native';

import { COMMUNITY_LINKS } from '@/config/community-links';

import type { AppServices } from '../app-services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceAppearance } from './appearance';
import { deviceFiles } from './files';
import { IosDatePicker } from './IosDatePicker';
import { createDeviceLinks } from './links';
import { createDeviceNotifier } from './notifier';
import { portableServices } from './portable-services';

export function createDeviceServices(): AppServices {
  return {
    ...portableServices,
    appearance: deviceAppearance,
    files: deviceFiles,
    links: createDeviceLinks(),
    communityLinks: COMMUNITY_LINKS,
    notifier: createDeviceNotifier(portableServices.storage),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
