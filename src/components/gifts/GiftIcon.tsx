import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { green } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { RemoteImage } from '../ui/RemoteImage';
import type { Gift } from './gift';

interface GiftIconProps {
  gift: Pick<Gift, 'iconUrl'>;
  size: number;
}

export function GiftIcon({ gift, size }: GiftIconProps): ReactElement {
  return (
    <RemoteImage aria-hidden url={gift.iconUrl} resizeMode="contain" style={{ width: size, height: size }} />
  );
}

/** The icon on the dark ground for which it is drawn, for screens that may be light. */
export function GiftDisc({ gift, size }: GiftIconProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <GiftIcon gift={gift} size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: green[900],
  },
});
