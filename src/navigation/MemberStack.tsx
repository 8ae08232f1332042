import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { StackRoomDock } from '../screens/rooms/RoomDock';
import { useAccountSync } from '../services/session/useAccountSync';
import { LinkUnavailableScreen } from './LinkUnavailableScreen';
import { OVERLAYS, SCREENS } from './registry';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === 'Tabs' || route.name === 'Room' ? (
    children
  ) : (
    <StackRoomDock>{children}</StackRoomDock>
  );
}

/** The tabs, every feature's screens above them, and the features' overlays above those. */
export function MemberStack(): ReactElement {
  useAccountSync();
  return (
    <>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LinkUnavailable" getComponent={() => LinkUnavailableScreen} />
        {SCREENS.map(([name, { getComponent, options }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
      </Stack.Navigator>
      {OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </>
  );
}
