import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageThread } from '../../components/thread/MessageThread';
import { Banner } from '../../components/ui/Banner';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { IconLabel } from '../../components/ui/IconLabel';
import { getAvailableData, QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { useToday } from '../../utils/useToday';
import { AttendanceButtons } from './AttendanceButtons';
import { InvitationCard } from './InvitationCard';
import { OccasionHeaderActions } from './OccasionHeaderActions';
import { OCCASION_THREAD_TONES, type Occasion } from './occasion';
import { useOccasion } from './queries';
import { OccasionReviewButtons } from './review/OccasionReviewButtons';

export function OccasionDetailScreen({ route }: ScreenProps<'OccasionDetail'>): ReactElement {
  const { t } = useTranslation('occasions');
  const query = useOccasion(route.params.occasionId);
  const occasion = getAvailableData(query);
  return (
    <Screen
      background={occasion?.type === 'condolence' ? 'surface' : 'canvas'}
      header={
        <StackHeader
          title={occasion ? t(`detail.titles.${occasion.type}`) : t('detail.title')}
          trailing={occasion && <OccasionHeaderActions occasion={occasion} />}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(data) =>
          data.status === 'approved' ? (
            <PublishedOccasion occasion={data} />
          ) : (
            <UnpublishedOccasion occasion={data} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PublishedOccasion({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation('occasions');
  const hasEnded = occasion.date < useToday();
  const hasAttendance = occasion.type !== 'condolence';
  return (
    <MessageThread
      subject={{ kind: 'occasion', id: occasion.id }}
      tone={OCCASION_THREAD_TONES[occasion.type]}
      messageCount={occasion.messageCount}
      summary={
        hasAttendance &&
        occasion.goingCount > 0 && (
          <IconLabel
            icon="account-check-outline"
            color="textSecondary"
            label={t('attendance.count', { count: occasion.goingCount })}
          />
        )
      }
    >
      <InvitationCard occasion={occasion} />
      {hasAttendance &&
        (hasEnded ? (
          <Banner icon="calendar-check-outline" tone="success" title={t('detail.ended')} />
        ) : (
          <AttendanceButtons occasion={occasion} />
        ))}
    </MessageThread>
  );
}

/** What the submitter and the admins see of a pending or rejected occasion. */
function UnpublishedOccasion({
  occasion,
  onRefresh,
}: {
  occasion: Occasion;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation('occasions');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isSubmitter = useCurrentUser().id === occasion.createdBy;
  const isPending = occasion.status === 'pending';
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isPending ? (
          <Banner
            icon="clock-outline"
            title={t('statuses.pending')}
            message={isAdmin ? undefined : t('detail.pendingMessage')}
          />
        ) : (
          <Banner
            icon="close-circle-outline"
            tone="error"
            title={t('statuses.rejected')}
            message={t('detail.rejectedMessage', { reason: occasion.rejectionReason })}
          />
        )}
        <InvitationCard occasion={occasion} />
      </ScrollContent>
      {isPending && isAdmin && (
        <BottomBar>
          <OccasionReviewButtons occasion={occasion} size="large" />
        </BottomBar>
      )}
      {!isPending && isSubmitter && (
        <BottomBar>
          <Button
            size="large"
            icon="pencil-outline"
            label={t('detail.resubmit')}
            onPress={() => navigation.navigate('OccasionEdit', { occasionId: occasion.id })}
          />
        </BottomBar>
      )}
    </>
  );
}
