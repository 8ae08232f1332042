import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import type { KeyboardAwareScrollViewProps, KeyboardComponents } from '../../src/services/native/keyboard';

function AwareScrollView(props: KeyboardAwareScrollViewProps): ReactElement {
  return <ScrollView {...props} />;
}

/** Neither Jest nor the preview has an on-screen keyboard to avoid. */
export const fakeKeyboard: KeyboardComponents = {
  Provider: Fragment,
  AvoidingView: KeyboardAvoidingView,
  AwareScrollView,
};
