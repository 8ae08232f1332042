import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetBlocked } from '../../components/moderation/queries';
import { EmptyState } from '../../components/ui/EmptyState';
import { Gradient } from '../../components/ui/Gradient';
import { QueryView, getAvailableData } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { useIsOnline } from '../../utils/useIsOnline';
import { CommonNodeCard } from './CommonNodeCard';
import { ProfileButtons } from './ProfileButtons';
import { ProfileHero } from './ProfileHero';
import { ProfileMenu } from './ProfileMenu';
import { ProfileStats } from './ProfileStats';
import { useProfile, type Profile } from './queries';
import { PROFILE_SECTIONS, PROFILE_TABS } from './sections';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const query = useProfile(route.params.userId);
  const profile = getAvailableData(query);
  return (
    <Screen
      hasDarkHeader
      header={
        <Gradient>
          <StackHeader variant="hero" trailing={profile && <ProfileMenu profile={profile} />} />
        </Gradient>
      }
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(loaded) =>
          loaded.isBlocked ? <BlockedProfile profile={loaded} /> : <ProfileContent profile={loaded} />
        }
      </QueryView>
    </Screen>
  );
}

function ProfileContent({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const queryClient = useQueryClient();
  const [tabIndex, setTabIndex] = useState(0);
  const userId = profile.member.id;
  const tab = PROFILE_TABS[tabIndex];
  const refetchAll = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });

  const header = (
    <View style={styles.header}>
      <ProfileHero profile={profile} />
      <ProfileStats profile={profile} />
      <ProfileButtons profile={profile} />
      {profile.commonNode && <CommonNodeCard node={profile.commonNode} />}
      {PROFILE_SECTIONS.map((Section, index) => (
        <Section key={index} userId={userId} />
      ))}
      {tab && (
        <SegmentedControl
          options={PROFILE_TABS.map(({ getLabel, getCount }, index) => ({
            value: index,
            label: getLabel(),
            count: getCount?.(profile),
          }))}
          value={tabIndex}
          onChange={setTabIndex}
          style={styles.tabs}
        />
      )}
    </View>
  );
  if (!tab) {
    return <ScrollContent onRefresh={refetchAll}>{header}</ScrollContent>;
  }
  return <tab.Content userId={userId} header={header} onRefresh={refetchAll} />;
}

function BlockedProfile({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const setBlocked = useSetBlocked();
  return (
    <ScrollContent>
      <ProfileHero profile={profile} />
      <EmptyState
        icon="account-cancel-outline"
        tint="slate"
        title={t('blocked.title')}
        message={t('blocked.message')}
        action={{
          label: t('blocked.unblock'),
          onPress: () => setBlocked.mutate({ memberId: profile.member.id, isBlocked: false }),
          isLoading: setBlocked.isPending,
          isDisabled: !isOnline,
        }}
      />
    </ScrollContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.listGap },
  tabs: { marginTop: spacing.xs },
}));
