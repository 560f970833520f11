import { createContext, useState, type ReactNode } from 'react';

import type { Settings } from '@/config/settings';

import { useServices } from './services-context';
import { saveSettings } from './settings-storage';
import { useRequiredContext } from './use-required-context';

/** Stores `changes`, then applies them. Rejects, with nothing applied, when storage fails. */
type UpdateSettings = (changes: Partial<Settings>) => Promise<void>;

const SettingsContext = createContext<Settings | null>(null);
const UpdateSettingsContext = createContext<UpdateSettings | null>(null);

interface Props {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({ initialSettings, children }: Props): ReactNode {
  const { storage } = useServices();
  const [settings, setSettings] = useState(initialSettings);

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await saveSettings(storage, changes);
    setSettings((current) => ({ ...current, ...changes }));
  }

  return (
    <UpdateSettingsContext value={updateSettings}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </UpdateSettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useUpdateSettings(): UpdateSettings {
  return useRequiredContext(UpdateSettingsContext, 'UpdateSettingsContext');
}
