import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

import type { CommunityLink } from '@/config/community-links';
import type { ThemePreference } from '@/config/settings';
import type { Unsubscribe } from '@/utils/event-emitter';

import type { DatePickerProps } from './date-picker';
import type { Files } from './files';
import type { KeyValueStorage } from './key-value-storage';
import type { Links } from './links';
import type { Notifier } from './notifier';
import type { SqlConnection } from './sql-connection';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface Clock {
  getNow(): Date;
}

export interface NativeAppearance {
  /** Known before the first layout, so the first frame already clears the system bars. */
  initialWindowMetrics: Metrics | null;
  loadFonts(fonts: Record<string, string | number>): Promise<void>;
  /** Applies the theme to what the system draws: dialogs, the keyboard and the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}

/** Everything that touches the device. Each entry point passes its own implementation to `App`. */
export interface AppServices {
  openConnection: () => Promise<SqlConnection>;
  storage: KeyValueStorage;
  clock: Clock;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  appearance: NativeAppearance;
  files: Files;
  links: Links;
  communityLinks: readonly CommunityLink[];
  notifier: Notifier;
  DatePicker: ComponentType<DatePickerProps>;
}
