import { useState } from 'react';

import { useServices } from '@/providers/services-context';
import { createDefaultSettings } from '@/providers/settings-storage';
import { useSettings } from '@/providers/SettingsProvider';

/** Returns `[code, name]` pairs. The initial and the device's codes are added if `names` lacks them. */
export function useOptionNames(
  setting: 'currency' | 'locale',
  names: Record<string, string>,
): [string, string][] {
  const [initialCode] = useState(useSettings()[setting]);
  const deviceCode = createDefaultSettings(useServices().getDeviceLocale())[setting];
  return Object.entries({ [initialCode]: initialCode, [deviceCode]: deviceCode, ...names });
}
