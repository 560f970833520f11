import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useMessages } from '@/i18n/LocaleProvider';
import type { Messages } from '@/i18n/messages/en';
import { createStylesHook } from '@/theme/create-styles-hook';
import { SPACING } from '@/theme/dimensions';

interface Props {
  failure: keyof Messages['common']['failures'];
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { common } = useMessages();
  const { title, message } = common.failures[failure];
  useHideSplashScreen(true);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <IconTile icon="warning" color="warning" size="large" />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      <Button label={common.retry} onPress={onRetry} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
}));
