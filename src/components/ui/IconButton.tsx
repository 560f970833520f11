import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS } from '@/theme/dimensions';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  isFilled,
  disabled,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} color={disabled ? 'textMuted' : color} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
  filled: { backgroundColor: colors.insetSurface },
}));
