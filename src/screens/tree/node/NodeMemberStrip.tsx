import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { IconLabel } from '../../../components/ui/IconLabel';
import { QueryPlaceholder } from '../../../components/ui/QueryView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { getGivenName } from '../../../utils/text';
import { useNodeMembers } from '../queries';
import type { TreeNodeDetail } from '../types';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 48;

/** The first members who chose to appear, and a way to the whole list. */
export function NodeMemberStrip({ detail }: { detail: TreeNodeDetail }): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const navigation = useNavigation();
  const { node, visibleMemberCount } = detail;
  const members = useNodeMembers(node.id);

  if (!members.data) {
    return <QueryPlaceholder isInline query={members} skeleton={<Skeleton height={AVATAR_SIZE + 22} />} />;
  }
  if (members.data.length === 0) {
    return (
      <View style={styles.empty}>
        <IconLabel
          variant="bodySmall"
          color="textSecondary"
          icon="eye-off-outline"
          label={t(node.memberCount > 0 ? 'members.noneVisible' : 'members.none')}
        />
      </View>
    );
  }
  const hasMore = members.data.length > MAX_AVATAR_COUNT;
  return (
    <View style={styles.strip}>
      {members.data.slice(0, MAX_AVATAR_COUNT).map(({ member }) => (
        <Touchable
          key={member.id}
          aria-label={member.displayName}
          onPress={() => navigation.navigate('Profile', { userId: member.id })}
          style={styles.item}
        >
          <Avatar member={member} size={AVATAR_SIZE} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {getGivenName(member.displayName)}
          </Text>
        </Touchable>
      ))}
      {hasMore && (
        <Touchable
          aria-label={t('members.showAll')}
          onPress={() => navigation.navigate('TreeMembers', { nodeId: node.id })}
          style={styles.item}
        >
          <View style={styles.remainder}>
            <Text
              variant="bodySmall"
              weight="bold"
              color="action"
              allowFontScaling={false}
              style={styles.remainderCount}
            >
              {`+${formatNumber(visibleMemberCount - MAX_AVATAR_COUNT)}`}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {t('members.others')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: { flexDirection: 'row' },
  item: { width: '20%', alignItems: 'center', gap: spacing.xs },
  remainder: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  remainderCount: { writingDirection: 'ltr' },
  empty: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.surfaceRaised },
}));
