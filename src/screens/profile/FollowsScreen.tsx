import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../../components/member/MemberList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { useFollowList, useProfile, type FollowListName } from './queries';

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { userId, list } = route.params;
  const isSelf = useCurrentUser().id === userId;
  const name = useProfile(userId).data?.member.displayName;
  const members = useFollowList(userId, list);
  const searchAction = {
    label: t('findMembers'),
    icon: 'magnify',
    onPress: () => navigation.navigate('Search'),
  } as const;
  return (
    <Screen header={<StackHeader title={name} />}>
      <SegmentedControl<FollowListName>
        options={[
          { value: 'followers', label: t('lists.followers.title') },
          { value: 'following', label: t('lists.following.title') },
        ]}
        value={list}
        onChange={(selectedList) => navigation.setParams({ list: selectedList })}
        style={styles.segments}
      />
      <MemberList
        key={list}
        query={members}
        empty={{
          icon: 'account-multiple-outline',
          title: t(`lists.${list}.empty`),
          action: isSelf ? searchAction : undefined,
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
}));
