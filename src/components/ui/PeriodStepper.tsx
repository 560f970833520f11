import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS } from '@/theme/dimensions';

import { IconButton } from './IconButton';
import { Text } from './Text';
import type { LabeledAction } from './TextButton';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  previous: LabeledAction;
  next: LabeledAction & { disabled: boolean };
  /** Makes the title a button. */
  titleAction?: LabeledAction;
}

export function PeriodStepper({ title, previous, next, titleAction }: Props): ReactNode {
  const styles = useStyles();
  const titleElement = (
    <Text
      aria-live="polite"
      variant="label"
      color={titleAction ? 'accent' : 'text'}
      align="center"
      maxFontSizeMultiplier={1.5}
      style={styles.title}
    >
      {title}
    </Text>
  );

  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-back" {...previous} />
      {titleAction ? (
        <Touchable aria-label={`${titleAction.label}: ${title}`} onPress={titleAction.onPress}>
          {titleElement}
        </Touchable>
      ) : (
        titleElement
      )}
      <IconButton icon="chevron-forward" {...next} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
}));
