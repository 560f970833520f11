import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useMessages } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_TARGET, SPACING } from '@/theme/dimensions';

import { IconButton } from './IconButton';
import { SpacedRow } from './SpacedRow';
import { Text } from './Text';

export interface TitleBarProps {
  title?: string;
  /** The first screen of a tab has a large title and no back button. */
  isTabRoot?: boolean;
  accessory?: ReactNode;
}

export function TitleBar({ title, isTabRoot, accessory }: TitleBarProps): ReactNode {
  const navigation = useNavigation();
  const { common } = useMessages();
  const { isNarrow } = useLayout();

  if (isTabRoot) {
    return (
      <SpacedRow style={styles.tabRootBar}>
        <Text
          role="heading"
          variant="title"
          style={[styles.largeTitle, isNarrow && styles.narrowTitle]}
        >
          {title}
        </Text>
        {accessory}
      </SpacedRow>
    );
  }

  return (
    <View style={styles.pushedBar}>
      <IconButton icon="chevron-back" label={common.back} onPress={navigation.goBack} />
      {title && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabRootBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  largeTitle: { paddingVertical: 6 },
  narrowTitle: { fontSize: 24 },
  pushedBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  accessory: { width: MIN_TOUCH_TARGET },
});
