import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { isTabName, type TabName } from '@/lib/navigation/route-history';

const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Dashboard', icon: 'view-dashboard' },
  { name: 'Job', icon: 'clipboard-pulse' },
  { name: 'Jobs', icon: 'history' },
  { name: 'Settings', icon: 'cog' },
];

/** On a sub-screen only the bottom safe area is drawn. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const currentName = state.routes[state.index]?.name;
  if (!isTabName(currentName)) return <View style={{ height: insets.bottom }} />;
  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="absolute inset-x-0 top-0 h-px bg-border" />
      {TABS.map(({ name, icon }) => {
        const isSelected = name === currentName;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <PressTarget
            key={name}
            role="tab"
            label={name}
            isSelected={isSelected}
            haptic="selection"
            isDebounced={false}
            className="flex-1 items-center justify-center gap-0.5"
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={icon} color={color} />
            <Text
              color={color}
              maxFontSizeMultiplier={1.3}
              className={isSelected ? 'text-xs font-bold' : 'text-xs'}
            >
              {name}
            </Text>
          </PressTarget>
        );
      })}
    </View>
  );
}
