import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { IconLabel } from '../../../components/ui/IconLabel';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Text } from '../../../components/ui/Text';
import type { ColorRole } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { TreeRequest } from '../types';
import { useMyRequests, useWithdrawRequest } from './queries';
import { RequestCard } from './RequestCard';

const STATUS_STYLES: Record<TreeRequest['status'], { icon: IconName; color: ColorRole }> = {
  pending: { icon: 'clock-outline', color: 'warning' },
  approved: { icon: 'check-circle-outline', color: 'success' },
  rejected: { icon: 'close-circle-outline', color: 'error' },
};

export function MyTreeRequestsScreen(): ReactElement {
  const { t } = useTranslation('tree');
  const requests = useMyRequests();
  return (
    <Screen header={<StackHeader title={t('requests.title')} />}>
      <PagedList
        query={requests}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <RequestCard request={request}>
            <RequestStatus request={request} />
          </RequestCard>
        )}
        empty={{
          icon: 'history',
          title: t('requests.emptyTitle'),
          message: t('requests.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function RequestStatus({ request }: { request: TreeRequest }): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const withdrawRequest = useWithdrawRequest();
  const { id, status, rejectionReason } = request;
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <IconLabel
          {...STATUS_STYLES[status]}
          variant="bodySmall"
          weight="bold"
          label={t(`requests.statuses.${status}`)}
        />
        {!!rejectionReason && (
          <Text variant="bodySmall" color="textSecondary">
            {rejectionReason}
          </Text>
        )}
      </View>
      {status === 'pending' && (
        <Button
          size="small"
          variant="dangerOutlined"
          label={t('requests.withdraw')}
          isDisabled={!isOnline}
          onPress={() => withdrawRequest(id)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, gap: spacing.xs },
}));
