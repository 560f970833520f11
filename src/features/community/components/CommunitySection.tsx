import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CommunityLink } from '@/config/community-links';
import { getLanguage } from '@/i18n/catalogs';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/SettingsProvider';
import { sortMatchesFirst } from '@/utils/arrays';

import { CommunityLinkRow } from './CommunityLinkRow';

/** Lists the links in the driver's language first. */
export function CommunitySection({ section }: Pick<CommunityLink, 'section'>): ReactNode {
  const { title, empty } = useMessages().community[section];
  const { communityLinks } = useServices();
  const language = getLanguage(useSettings().locale);

  const links = sortMatchesFirst(
    communityLinks.filter((link) => link.section === section),
    (link) => link.language === language,
  );

  return (
    <>
      <SectionHeader title={title} />
      {links.length > 0 ? (
        <ListCard>
          {links.map((link) => (
            <CommunityLinkRow key={link.url} link={link} />
          ))}
        </ListCard>
      ) : (
        <EmptyState icon={section === 'supportGroups' ? 'people' : 'megaphone'} {...empty} />
      )}
    </>
  );
}
