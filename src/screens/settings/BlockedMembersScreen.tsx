import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '../../components/moderation/queries';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { Schemas } from '../../services/api/types';
import { useCursorList } from '../../services/api/useCursorList';
import { formatTimeAgo } from '../../utils/relativeTime';
import { useIsOnline } from '../../utils/useIsOnline';

function BlockedMemberRow({ member, blockedAt }: Schemas['BlockedMember']): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const setBlocked = useSetBlocked();
  return (
    <MenuGroup>
      <MenuRow
        leading={<Avatar member={member} size={48} />}
        title={member.displayName}
        subtitle={formatTimeAgo(blockedAt)}
        trailing={
          <Button
            variant="outlined"
            size="small"
            label={t('block.undo')}
            isLoading={setBlocked.isPending}
            isDisabled={!isOnline}
            onPress={() => setBlocked.mutate({ memberId: member.id, isBlocked: false })}
          />
        }
      />
    </MenuGroup>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const blockedMembers = useCursorList('/me/blocks');
  return (
    <Screen header={<StackHeader title={t('blockedMembers.title')} />}>
      <PagedList
        query={blockedMembers}
        getKey={({ member }) => member.id}
        renderItem={(blockedMember) => <BlockedMemberRow {...blockedMember} />}
        empty={{
          icon: 'account-heart-outline',
          title: t('blockedMembers.emptyTitle'),
          message: t('blockedMembers.emptyMessage'),
        }}
      />
    </Screen>
  );
}
