import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient } from '../../../components/ui/Gradient';
import { SaduDiamond } from '../../../components/ui/Sadu';
import { gold } from '../../../theme/colors';
import { tablePalette } from '../palette';

const RIM_WIDTH = 7;
const STITCH_INSET = 12;

interface FeltProps {
  cornerRadius?: number;
  /** Centred on the felt. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The table top: a wooden rim around green felt with a stitched line and the Sadu motif. */
export function Felt({ cornerRadius = 84, children, style }: FeltProps): ReactElement {
  return (
    <View style={[styles.rim, { borderRadius: cornerRadius }, style]}>
      <View style={[styles.felt, { borderRadius: cornerRadius - RIM_WIDTH }]}>
        <Gradient style={StyleSheet.absoluteFill} />
        <View style={[styles.stitch, { borderRadius: cornerRadius - RIM_WIDTH - STITCH_INSET }]} />
        <SaduDiamond size={190} color={gold[400]} opacity={0.11} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { padding: RIM_WIDTH, backgroundColor: tablePalette.rim, boxShadow: tablePalette.tableShadow },
  felt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: tablePalette.rimLine,
  },
  stitch: {
    position: 'absolute',
    inset: STITCH_INSET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tablePalette.stitch,
  },
});
