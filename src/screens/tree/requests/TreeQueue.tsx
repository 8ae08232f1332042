import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { MemberName } from '../../../components/ui/MemberName';
import { PagedList } from '../../../components/ui/PagedList';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { TreeRequest } from '../types';
import { useApproveRequest, usePendingRequests } from './queries';
import { RejectRequestSheet } from './RejectRequestSheet';
import { RequestCard } from './RequestCard';

/** The admin panel's queue of link requests and proposals. */
export function TreeQueue(): ReactElement {
  const { t } = useTranslation('tree');
  const requests = usePendingRequests();
  return (
    <PagedList
      query={requests}
      getKey={(request) => request.id}
      renderItem={(request) => (
        <RequestCard request={request}>
          <RequestReview request={request} />
        </RequestCard>
      )}
      empty={{ icon: 'family-tree', title: t('review.emptyTitle'), message: t('review.emptyMessage') }}
    />
  );
}

function RequestReview({ request }: { request: TreeRequest }): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isRejecting, setIsRejecting] = useState(false);
  const approve = useApproveRequest(request.id);
  const { member, lineage } = request;
  return (
    <>
      <Touchable onPress={() => navigation.navigate('Profile', { userId: member.id })} style={styles.member}>
        <Avatar member={member} size={44} />
        <View style={styles.fill}>
          <MemberName member={member} />
          {!!lineage && (
            <Text variant="caption" color="textSecondary">
              {lineage}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="dangerOutlined"
          label={t('review.reject')}
          isDisabled={!isOnline || approve.isPending}
          onPress={() => setIsRejecting(true)}
          style={styles.fill}
        />
        <Button
          size="small"
          icon="check"
          label={t('review.approve')}
          isDisabled={!isOnline}
          isLoading={approve.isPending}
          onPress={approve.mutate}
          style={styles.fill}
        />
      </View>
      <RejectRequestSheet request={request} isVisible={isRejecting} onClose={() => setIsRejecting(false)} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
}));
