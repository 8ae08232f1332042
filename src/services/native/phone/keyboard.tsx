import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

import type { KeyboardAvoidingViewProps, KeyboardComponents } from '../keyboard';

function AvoidingView(props: KeyboardAvoidingViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

export const keyboard: KeyboardComponents = {
  Provider: KeyboardProvider,
  AvoidingView,
  AwareScrollView: KeyboardAwareScrollView,
};
