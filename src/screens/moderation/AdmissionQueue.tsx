import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/ui/PagedList';
import { ManagedMemberCard } from './ManagedMemberCard';
import { useManagedMembers } from './queries';

export function AdmissionQueue(): ReactElement {
  const { t } = useTranslation('moderation');
  const pendingMembers = useManagedMembers('pending');
  return (
    <PagedList
      query={pendingMembers}
      getKey={({ member }) => member.id}
      renderItem={(managedMember) => <ManagedMemberCard {...managedMember} />}
      empty={{
        icon: 'account-check-outline',
        title: t('admission.emptyTitle'),
        message: t('admission.emptyMessage'),
      }}
    />
  );
}
