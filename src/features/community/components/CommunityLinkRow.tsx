import type { ReactNode } from 'react';

import type { ColoredIcon } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import type { CommunityLink } from '@/config/community-links';
import { useOpenUrl } from '@/hooks/use-external-links';
import { useMessages } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

const SERVICES: Record<CommunityLink['service'], ColoredIcon & { name: string }> = {
  whatsapp: { name: 'WhatsApp', icon: 'logo-whatsapp', color: 'seriesGreen' },
  telegram: { name: 'Telegram', icon: 'paper-plane', color: 'seriesTeal' },
  instagram: { name: 'Instagram', icon: 'logo-instagram', color: 'seriesPink' },
  youtube: { name: 'YouTube', icon: 'logo-youtube', color: 'negative' },
  reddit: { name: 'Reddit', icon: 'logo-reddit', color: 'seriesAmber' },
  web: { name: 'Web', icon: 'globe', color: 'seriesBlue' },
};

export function CommunityLinkRow({ link }: { link: CommunityLink }): ReactNode {
  const { community } = useMessages();
  const openUrl = useOpenUrl();
  const { name: serviceName, ...icon } = SERVICES[link.service];

  return (
    <LinkRow
      {...icon}
      title={link.name}
      subtitle={joinDetails(
        serviceName,
        community.languages[link.language],
        link.isIndependent && community.independent,
      )}
      trailingIcon="open-outline"
      onPress={() => openUrl(link.url)}
    />
  );
}
