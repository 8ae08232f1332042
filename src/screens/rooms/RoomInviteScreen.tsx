import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { isClientError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useRedeemInviteCode } from './queries';

/** Redeems the code of an invite link, and gives way to the room. */
export function RoomInviteScreen({ route, navigation }: ScreenProps<'RoomInvite'>): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const { inviteCode } = route.params;
  const { mutate, error } = useRedeemInviteCode();
  const redeem = useCallback(
    () => mutate(inviteCode, { onSuccess: (room) => navigation.popTo('Room', { roomId: room.id }) }),
    [inviteCode, mutate, navigation],
  );
  useEffect(redeem, [redeem]);

  return (
    <Screen header={<StackHeader title={t('invite.title')} />}>
      <ScrollContent>
        {error ? (
          <EmptyState
            icon="link-variant-off"
            tint="slate"
            title={t('room.refusedTitle')}
            message={getErrorMessage(error)}
            action={
              isClientError(error)
                ? {
                    label: t('room.backToRooms'),
                    onPress: () => navigation.popTo('Tabs', { screen: 'Rooms' }),
                  }
                : { label: t('common:actions.retry'), onPress: redeem }
            }
          />
        ) : (
          <SkeletonDetail />
        )}
      </ScrollContent>
    </Screen>
  );
}
