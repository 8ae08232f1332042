import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { green } from '../theme/colors';

/** Continues the native launch screen's colour while the session is read from the keychain. */
export function LaunchScreen(): ReactElement {
  return <View style={styles.screen} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: green[600] },
});
