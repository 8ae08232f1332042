import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '../screens/home/HomeScreen';
import { LiveScreen } from '../screens/live/LiveScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ReelsScreen } from '../screens/reels/ReelsScreen';
import { TabRoomDock } from '../screens/rooms/RoomDock';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { DarkThemeProvider, ThemeProvider } from '../theme/theme';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The tab bar covers the home bar, so a tab's content has no bottom inset. */
function TabInsets({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <TabInsets>{children}</TabInsets>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const isOverVideo = props.state.routes[props.state.index]?.name === 'Reels';
  const Provider = isOverVideo ? DarkThemeProvider : ThemeProvider;
  return (
    <Provider>
      <TabRoomDock />
      <TabBar {...props} />
    </Provider>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Live" getComponent={() => LiveScreen} />
      <Tabs.Screen name="Rooms" getComponent={() => RoomsScreen} />
      <Tabs.Screen name="Reels" getComponent={() => ReelsScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
