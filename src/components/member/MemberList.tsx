import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import type { CursorList } from '../../services/api/useCursorList';
import { createStyles } from '../../theme/createStyles';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import type { EmptyStateProps } from '../ui/EmptyState';
import { MemberName } from '../ui/MemberName';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FollowButton } from './FollowButton';

type ListedMember = Schemas['ListedMember'];

interface MemberListProps {
  query: CursorList<ListedMember>;
  empty: EmptyStateProps;
}

/** Members who open their profile and can be followed. */
export function MemberList({ query, empty }: MemberListProps): ReactElement {
  return (
    <PagedList
      query={query}
      getKey={(listed) => listed.member.id}
      renderItem={(listed) => <MemberRow {...listed} />}
      empty={empty}
    />
  );
}

function MemberRow({ member, lineage, isFollowing }: ListedMember): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={member.displayName}
        onPress={() => navigation.navigate('Profile', { userId: member.id })}
        style={styles.member}
      >
        <Avatar member={member} />
        <View style={styles.texts}>
          <MemberName member={member} variant="body" numberOfLines={2} />
          {!!lineage && (
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {lineage}
            </Text>
          )}
        </View>
      </Touchable>
      <FollowButton member={member} isFollowing={isFollowing} style={styles.followButton} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  followButton: { minWidth: 80 },
}));
