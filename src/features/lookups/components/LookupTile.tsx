import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import type { Lookup } from '../schema';
import { LookupAvatar } from './LookupAvatar';

export const TILE_GAP = SPACING.sm;

interface Props {
  lookup: Lookup;
  isSelected: boolean;
  onPress: () => void;
}

export function LookupTile({ lookup, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { contentWidth, isLargeText, isNarrow } = useLayout();
  const columnCount = isLargeText ? 2 : 3;
  const width = Math.floor((contentWidth + TILE_GAP) / columnCount - TILE_GAP);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, { width }]}
    >
      <LookupAvatar lookup={lookup} size="small" />
      <Text
        variant={isNarrow ? 'tab' : 'captionStrong'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.6}
        style={styles.name}
      >
        {lookup.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    minHeight: 66,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  selected: {
    paddingVertical: SPACING.sm - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedSurface,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: 2 },
}));
