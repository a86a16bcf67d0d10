import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OUT_OF_REACH } from '@/device/keys';
import { layout, useIsWide } from '@/ui/layout';
import { Gated } from './AccountGate';
import { MainNav, TABS } from './MainNav';

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function open({ name }: { name: string }): void {
    const tab = state.routes.find((route) => route.name === name);
    navigation.emit({ type: 'tabPress', target: tab?.key, canPreventDefault: true });
    navigation.navigate(name, tab?.params);
  }
  return (
    <MainNav
      shape={useIsWide() ? 'rail' : 'bar'}
      current={state.routes[state.index]?.name}
      onOpen={open}
    />
  );
}

const TabScene = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={[layout.fill, !useIsFocused() && OUT_OF_REACH]}>{children}</View>
);

export function MainTabs(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      layout={({ children }) => <Gated>{children}</Gated>}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
