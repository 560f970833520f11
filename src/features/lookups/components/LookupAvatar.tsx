import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { getSeriesColor } from '@/theme/colors';
import { getInitial } from '@/utils/text';

import type { Lookup, SeedKey } from '../schema';

const CATEGORY_ICONS: Record<SeedKey, IconName> = {
  fuel: 'flame',
  food: 'fast-food',
  mobileData: 'cellular',
  maintenance: 'construct',
  fees: 'receipt',
  other: 'ellipsis-horizontal',
};

interface Props {
  lookup: Pick<Lookup, 'kind' | 'name' | 'colorIndex' | 'seedKey'>;
  size?: 'small' | 'medium';
  /** Shows a category's icon without its tile. */
  isPlain?: boolean;
}

/** A platform is its initial on its own color. A category is an icon. */
export function LookupAvatar({ lookup, size, isPlain }: Props): ReactNode {
  if (lookup.kind === 'platform') {
    const color = getSeriesColor(lookup.colorIndex);
    return <IconTile initial={getInitial(lookup.name)} color={color} size={size} />;
  }

  const icon = lookup.seedKey ? CATEGORY_ICONS[lookup.seedKey] : 'pricetag';
  if (isPlain) return <Icon name={icon} color="accent" size={22} />;
  return <IconTile icon={icon} color="negative" size={size} />;
}
