import { Platform } from 'react-native';

import type { AppServices } from '../app-services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceAppearance } from './appearance';
import { IosDatePicker } from './IosDatePicker';
import { portableServices } from './portable-services';

export function createDeviceServices(): AppServices {
  return {
    ...portableServices,
    appearance: deviceAppearance,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
