import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LOCALE_NAMES } from '@/config/locales';
import type { ScreenProps } from '@/config/routes';
import { MAX_DAY_END_HOUR, THEME_PREFERENCES } from '@/config/settings';
import { BackupCard } from '@/features/backup/components/BackupCard';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';
import { DISTANCE_UNITS } from '@/utils/distance';

import { LookupListRow } from '../components/LookupListRow';
import { NotificationPermissionRow } from '../components/NotificationPermissionRow';
import { SelectRow } from '../components/SelectRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { about, backup, settings } = useMessages();
  const { theme, locale, currency, distanceUnit, dayEndHour } = useSettings();
  const { formatHour } = useFormatters();
  const changeSettings = useChangeSettings();

  const dayEndOptions = Array.from({ length: MAX_DAY_END_HOUR + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? settings.midnight : formatHour(hour),
  }));

  return (
    <Screen title={settings.title}>
      <ScrollArea>
        <SectionHeader title={settings.theme} />
        <SegmentedControl
          label={settings.theme}
          options={THEME_PREFERENCES.map((value) => ({ value, label: settings.themes[value] }))}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />

        <SectionHeader title={settings.regionSection} />
        <ListCard>
          <LinkRow
            title={settings.locale}
            value={LOCALE_NAMES[locale] ?? locale}
            onPress={() => navigation.navigate('Locale')}
          />
          <LinkRow
            title={settings.currency}
            value={currency}
            onPress={() => navigation.navigate('Currency')}
          />
          <SelectRow
            label={settings.distance}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              label: settings.distanceUnits[value],
            }))}
            value={distanceUnit}
            onChange={(value) => changeSettings({ distanceUnit: value })}
          />
        </ListCard>

        <SectionHeader title={settings.entriesSection} />
        <ListCard>
          <LookupListRow kind="platform" />
          <LookupListRow kind="category" />
          <SelectRow
            label={settings.dayEnd}
            subtitle={settings.dayEndHint}
            options={dayEndOptions}
            value={dayEndHour}
            onChange={(hour) => changeSettings({ dayEndHour: hour })}
          />
          <NotificationPermissionRow />
        </ListCard>

        <SectionHeader title={backup.title} />
        <BackupCard />

        <ListCard>
          <LinkRow
            icon="information-circle"
            color="textMuted"
            title={about.title}
            subtitle={about.subtitle}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScrollArea>
    </Screen>
  );
}
