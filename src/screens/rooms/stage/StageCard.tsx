import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../../theme/createStyles';

/** A row on a card that stays legible over every background. */
export function StageCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.translucent,
    backgroundColor: colors.surface,
    boxShadow: shadows.lg,
  },
}));
