import type { Settings } from '@/config/settings';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useUpdateSettings } from '@/providers/SettingsProvider';

/** The returned function applies a change at once, or shows an error toast. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  const { runAction } = useExclusiveAction();
  return (changes) => runAction(() => updateSettings(changes));
}
