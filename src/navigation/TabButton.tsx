import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TabName } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';
import { MAX_CONTENT_WIDTH } from '@/theme/dimensions';

import { TABS, type TabDefinition } from './tabs';

interface Props {
  tab: TabDefinition;
  isActive: boolean;
  onPress: (name: TabName) => void;
}

/** Memoized, because the tab bar renders again on every navigation. */
export const TabButton = memo(function TabButton({ tab, isActive, onPress }: Props): ReactNode {
  const labels = useMessages().common.tabs;
  const color = isActive ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onPress(tab.name)}
      style={styles.tab}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} size={24} />
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {labels[tab.labelKey]}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
  },
});
