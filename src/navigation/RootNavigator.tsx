import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';

import { useDirection } from '../i18n/direction';
import { CurrentUserContext } from '../services/session/currentUser';
import { useTheme } from '../theme/theme';
import { EntryStack } from './EntryStack';
import { usePendingDestination } from './links';
import { MemberStack } from './MemberStack';
import { resolveDestination } from './resolveDestination';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas, card: colors.surface } };
  }, [colors, isDark]);
}

function MemberNavigator(): ReactElement {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const destination = usePendingDestination((state) => state.destination);

  useEffect(() => {
    if (isReady && destination !== null) {
      usePendingDestination.setState({ destination: null });
      const action = resolveDestination(destination, navigation.getCurrentRoute());
      if (action !== null) {
        navigation.dispatch(action);
      }
    }
  }, [destination, isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      direction={useDirection()}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <MemberStack />
    </NavigationContainer>
  );
}

/** The authentication guard: the app's screens exist only for an active member. */
export function RootNavigator(): ReactElement {
  const status = useContext(CurrentUserContext)?.status ?? 'signedOut';
  const direction = useDirection();
  const theme = useNavigationTheme();
  if (status === 'active') {
    return <MemberNavigator />;
  }
  return (
    <NavigationContainer key={status} direction={direction} theme={theme}>
      <EntryStack status={status} />
    </NavigationContainer>
  );
}
