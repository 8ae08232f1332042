import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarMember } from '../../../components/ui/Avatar';
import { Text } from '../../../components/ui/Text';
import { medalColors } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

interface RankedAvatarProps {
  member: AvatarMember;
  /** From 1 to 3. */
  rank: number;
  size: number;
  hasBadge?: boolean;
}

/** An avatar in a ring of its medal's colour. */
export function RankedAvatar({ member, rank, size, hasBadge = false }: RankedAvatarProps): ReactElement {
  const styles = useStyles();
  const medalColor = medalColors[rank - 1];
  return (
    <View style={[styles.ring, !hasBadge && styles.spacedRing, { borderColor: medalColor }]}>
      <Avatar member={member} size={size} />
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: medalColor }]}>
          <Text variant="micro" weight="bold" color="onGold" maxFontSizeMultiplier={1}>
            {rank}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  ring: { alignItems: 'center', borderWidth: 2, borderRadius: radii.pill },
  spacedRing: { padding: 3 },
  badge: {
    position: 'absolute',
    bottom: -12,
    width: 16,
    height: 16,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
}));
