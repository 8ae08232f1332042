import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface Tile {
  label: string;
  icon: IconName;
  tint: TintName;
  onPress: () => void;
}

export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, tint, onPress }) => (
        <Card key={label} onPress={onPress} accessibilityLabel={label} style={styles.tile}>
          <IconDisc icon={icon} tint={tint} />
          <Text variant="bodySmall" weight="bold" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
