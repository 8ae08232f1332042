import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { darkColors, green } from '../../../theme/colors';
import { radii } from '../../../theme/tokens';

/** The gold badge on a green disc, the same in both colour schemes. */
export function PlusEmblem({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name="check-decagram" size={size * 0.58} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: green[800],
  },
  badge: { color: darkColors.goldAccent },
});
