import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { lightTints, type TintName } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

interface CasualGameTileProps {
  title: string;
  tagline: string;
  /** The background of the art, which is the same in both schemes. */
  tint: TintName;
  onPress: () => void;
  /** SVG shapes in a 100 by 100 view box. */
  children: ReactNode;
}

export function CasualGameTile({
  title,
  tagline,
  tint,
  onPress,
  children,
}: CasualGameTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Card onPress={onPress} accessibilityLabel={title} isPadded={false} style={styles.card}>
        <View style={[styles.art, { backgroundColor: lightTints[tint].fill }]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            {children}
          </Svg>
        </View>
        <Text weight="bold" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {tagline}
        </Text>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  column: { flex: 1 },
  card: { flexGrow: 1, padding: 6, paddingBottom: spacing.md },
  art: { aspectRatio: 1, borderRadius: radii.row, marginBottom: spacing.sm },
}));
