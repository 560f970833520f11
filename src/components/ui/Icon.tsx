import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

import { MotorcycleIcon } from './MotorcycleIcon';

export type IconName = keyof typeof Ionicons.glyphMap | 'motorcycle';

export const ICON_FONT_ASSETS: Record<string, string | number> = Ionicons.font;

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control that contains an icon carries the accessible name. */
export function Icon({ name, color, size = 20 }: Props): ReactNode {
  const colors = useColors();
  if (name === 'motorcycle') return <MotorcycleIcon size={size} color={colors[color]} />;
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
