import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Avatar, type AvatarMember } from './Avatar';

/** Overlapping avatars that stand for a group. */
export function AvatarStack({
  members,
  size = 32,
}: {
  members: readonly AvatarMember[];
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {members.map((member, index) => (
        <Avatar
          key={member.id}
          member={member}
          size={size}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  avatar: { borderWidth: 2, borderColor: colors.surface },
  overlapping: { marginStart: -spacing.sm },
}));
