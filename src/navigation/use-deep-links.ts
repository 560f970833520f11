import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { parseDeepLink } from '@/config/deep-links';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { runBestEffort } from '@/utils/run-best-effort';

/** Registers the quick actions, and opens each deep link's form on top of Home. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const { generateId, links } = useServices();
  const { earning, expense } = useMessages().entries;

  const handleUrl = useEffectEvent((url: string | null) => {
    const linkId = url && parseDeepLink(url);
    if (!linkId) return;
    const kind = linkId === 'add-earning' ? 'earning' : 'expense';
    navigation.navigate('HomeTab', {
      screen: 'EntryForm',
      params: { kind, routeId: generateId() },
    });
  });

  useEffect(() => {
    void runBestEffort('open the initial URL', links.consumeInitialUrl().then(handleUrl));
    return links.subscribeToUrls(handleUrl);
  }, [links]);

  useEffect(() => {
    const titles = { 'add-earning': earning.add, 'add-expense': expense.add };
    void runBestEffort('register the quick actions', links.setQuickActions(titles));
  }, [links, earning, expense]);
}
