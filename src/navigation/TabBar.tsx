import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isTabBarHidden, type TabName } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_CONTENT_WIDTH } from '@/theme/dimensions';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const labels = useMessages().common.tabs;
  const activeRoute = state.routes[state.index];
  const isHidden = activeRoute && isTabBarHidden(getFocusedRouteNameFromRoute(activeRoute));

  function handlePress(name: TabName, index: number): void {
    // The stack of the active tab handles this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }, isHidden && styles.hidden]}
    >
      {TABS.map((tab, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            onPress={() => handlePress(tab.name, index)}
            style={styles.tab}
          >
            <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} size={24} />
            <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {labels[tab.labelKey]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
  },
}));
