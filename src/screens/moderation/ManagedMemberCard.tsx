import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { MemberName } from '../../components/ui/MemberName';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';
import { formatTimeAgo } from '../../utils/relativeTime';
import type { ManagedMember } from './queries';
import { useMemberActions } from './useMemberActions';

export function ManagedMemberCard({ member, lineage, role, status, createdAt }: ManagedMember): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { actions, pendingAction } = useMemberActions(member);
  const isActive = status === 'active';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar member={member} size={48} />
        <View style={styles.fill}>
          <MemberName member={member} variant="body" />
          {!!lineage && (
            <Text variant="bodySmall" color="textSecondary">
              {lineage}
            </Text>
          )}
          <View style={styles.details}>
            {role === 'admin' && <Tag label={t('members.tags.admin')} />}
            {status === 'banned' && <Tag tone="clay" label={t('members.tags.banned')} />}
            <Text variant="caption" color="textTertiary">
              {t('members.joinedAt', { time: formatTimeAgo(createdAt) })}
            </Text>
          </View>
        </View>
        <OverflowMenu
          variant="plain"
          actions={[
            isActive && actions.viewProfile,
            isActive && (role === 'admin' ? actions.demote : actions.appoint),
            isActive && role !== 'admin' && actions.ban,
            status === 'banned' && actions.unban,
          ]}
        />
      </View>
      {status === 'pending' && (
        <View style={styles.row}>
          <Button
            {...actions.refuse}
            variant="dangerOutlined"
            size="small"
            isLoading={pendingAction === 'refuse'}
            style={styles.fill}
          />
          <Button {...actions.admit} size="small" isLoading={pendingAction === 'admit'} style={styles.fill} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
