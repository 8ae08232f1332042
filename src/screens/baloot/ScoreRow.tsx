import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TextVariant } from '../../theme/tokens';
import { TableText } from '../games/table/TableLabel';

interface ScoreRowProps {
  /** The first column. */
  children?: ReactNode;
  us?: string | number;
  them?: string | number;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A row with a column for each team, the viewer's first. */
export function ScoreRow({ children, us, them, variant = 'bodySmall', style }: ScoreRowProps): ReactElement {
  const cell = { variant, align: 'center', numberOfLines: 3, style: styles.value } as const;
  return (
    <View style={[styles.row, style]}>
      <View style={styles.label}>{children}</View>
      <TableText {...cell} color="action">
        {us}
      </TableText>
      <TableText {...cell}>{them}</TableText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { width: 66 },
});
