import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ColoredIcon {
  icon: IconName;
  color: ColorName;
}

const ICON_SIZES = { small: 15, medium: 20, large: 28 };

type Props = (ColoredIcon | { initial: string; color: ColorName }) & {
  size?: keyof typeof ICON_SIZES;
};

/** An icon or an initial on a tint of `color`. */
export function IconTile({ size = 'medium', ...content }: Props): ReactNode {
  const backgroundColor = getTint(useColors()[content.color]);
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor }]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={content.color} size={ICON_SIZES[size]} />
      ) : (
        <Text variant={size === 'small' ? 'captionStrong' : 'label'} allowFontScaling={false}>
          {content.initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 24, height: 24, borderRadius: 8 },
  medium: { width: 38, height: 38, borderRadius: 12 },
  large: { width: 54, height: 54, borderRadius: 16 },
});
