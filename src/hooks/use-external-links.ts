import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';

import { useExclusiveAction } from './use-exclusive-action';

export function useOpenSystemSettings(): () => void {
  const { links } = useServices();
  const { runAction } = useExclusiveAction(useMessages().common.linkFailed);
  return () => runAction(() => links.openSystemSettings());
}

export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { runAction } = useExclusiveAction(useMessages().common.linkFailed);

  return (url) =>
    runAction(async () => {
      if (!(await links.canOpenUrl(url))) throw new Error(`No installed app opens ${url}`);
      await links.openUrl(url);
    });
}
