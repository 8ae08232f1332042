import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
