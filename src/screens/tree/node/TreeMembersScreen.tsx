import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../../../components/member/MemberList';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { formatNodeTitle } from '../nodeNames';
import { useNodeDetail, useNodeMembers } from '../queries';

export function TreeMembersScreen({ route }: ScreenProps<'TreeMembers'>): ReactElement {
  const { t } = useTranslation('tree');
  const node = useNodeDetail(route.params.nodeId).data?.node;
  const members = useNodeMembers(route.params.nodeId);
  return (
    <Screen header={<StackHeader title={node && formatNodeTitle(node)} subtitle={t('members.subtitle')} />}>
      <MemberList query={members} empty={{ icon: 'eye-off-outline', title: t('members.noneVisible') }} />
    </Screen>
  );
}
