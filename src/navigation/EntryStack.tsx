import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BannedScreen, PendingApprovalScreen } from '../screens/auth/AccountStatusScreens';
import { OtpScreen } from '../screens/auth/OtpScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PrivacyPolicyScreen, TermsScreen } from '../screens/legal/LegalScreens';
import type { Schemas } from '../services/api/types';
import type { StackParamList } from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
    Otp: Schemas['OtpChallenge'];
    ProfileSetup: undefined;
    PendingApproval: undefined;
    Banned: undefined;
  }
}

const Stack = createNativeStackNavigator<StackParamList>();

/** The screens of someone who is not an active member. */
export function EntryStack({ status }: { status: Schemas['UserStatus'] | 'signedOut' }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Otp" component={OtpScreen} />
        </>
      )}
      {status === 'incomplete' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {status === 'pending' && <Stack.Screen name="PendingApproval" component={PendingApprovalScreen} />}
      {status === 'banned' && <Stack.Screen name="Banned" component={BannedScreen} />}
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    </Stack.Navigator>
  );
}
