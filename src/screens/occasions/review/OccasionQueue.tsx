import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { IconLabel } from '../../../components/ui/IconLabel';
import { MemberName } from '../../../components/ui/MemberName';
import { PagedList } from '../../../components/ui/PagedList';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { formatFullDate } from '../../../utils/dates';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { joinDetails } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { formatHosts, listTimeLabels, OCCASION_TINTS, type Occasion } from '../occasion';
import { usePendingOccasions } from '../queries';
import { OccasionReviewButtons } from './OccasionReviewButtons';

/** The admin panel's queue of occasions that await approval. */
export function OccasionQueue(): ReactElement {
  const { t } = useTranslation('occasions');
  const occasions = usePendingOccasions();
  return (
    <PagedList
      query={occasions}
      getKey={(occasion) => occasion.id}
      renderItem={(occasion) => <PendingOccasionCard occasion={occasion} />}
      empty={{
        icon: 'calendar-check-outline',
        title: t('review.emptyTitle'),
        message: t('review.emptyMessage'),
      }}
    />
  );
}

function PendingOccasionCard({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('OccasionDetail', { occasionId: occasion.id })}
        style={styles.summary}
      >
        <View style={styles.row}>
          <Tag label={t(`types.${occasion.type}`)} tone={OCCASION_TINTS[occasion.type]} />
          <IconLabel icon="clock-outline" color="warning" label={formatTimeAgo(occasion.createdAt, now)} />
        </View>
        <Text variant="subtitle">{occasion.title}</Text>
        <IconLabel
          variant="bodySmall"
          color="textSecondary"
          icon="calendar-blank-outline"
          label={joinDetails([formatFullDate(occasion.date), ...listTimeLabels(occasion)])}
        />
        <IconLabel
          variant="bodySmall"
          color="textSecondary"
          icon="map-marker-outline"
          label={joinDetails([occasion.venue, occasion.city, formatHosts(occasion)])}
        />
        {!!occasion.note && (
          <IconLabel variant="bodySmall" color="textSecondary" icon="text" label={occasion.note} />
        )}
      </Touchable>
      <Divider />
      <View style={styles.row}>
        <View style={styles.submitter}>
          <Avatar member={occasion.submitter} size={32} />
          <View style={styles.submitterName}>
            <Text variant="caption" color="textTertiary">
              {t('review.submittedBy')}
            </Text>
            <MemberName member={occasion.submitter} variant="caption" />
          </View>
        </View>
        <OccasionReviewButtons occasion={occasion} size="small" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  summary: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // Takes the free width while the buttons share its line; on their own line they fill it.
  submitter: { flex: 100, minWidth: 100, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  submitterName: { flex: 1 },
}));
