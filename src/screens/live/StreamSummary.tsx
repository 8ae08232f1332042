import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowButton } from '../../components/member/FollowButton';
import { Avatar } from '../../components/ui/Avatar';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon, type IconName } from '../../components/ui/Icon';
import { MemberName } from '../../components/ui/MemberName';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { Schemas } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { formatDuration, formatNumber } from '../../utils/numbers';
import { useLiveSummary } from './queries';
import { Leaderboard } from './supporters/Leaderboard';

export function StreamSummary({ streamId, onExit }: { streamId: string; onExit: () => void }): ReactElement {
  const { t } = useTranslation('live');
  const query = useLiveSummary(streamId);
  const endReason = query.data?.stream.endReason;
  return (
    <Screen
      header={
        <StackHeader
          variant="transparent"
          title={t('summary.title')}
          subtitle={endReason && t(`summary.reasons.${endReason}`)}
        />
      }
      footer={
        <BottomBar>
          <Button label={t('room.backToList')} onPress={onExit} />
        </BottomBar>
      }
    >
      <QueryView query={query}>
        {(summary) => (
          <ScrollContent>
            <SummaryCard summary={summary} />
            {summary.ranking.supporters.length > 0 && (
              <>
                <SectionHeader title={t('supporters.title')} />
                <Leaderboard supporters={summary.ranking.supporters} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function SummaryCard({ summary }: { summary: Schemas['LiveSummary'] }): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { host, title } = summary.stream;
  return (
    <HeroCard style={styles.card}>
      <View style={styles.host}>
        <Avatar member={host} size={56} />
        <View style={styles.names}>
          <MemberName member={host} variant="subtitle" color="onHero" numberOfLines={2} />
          <Text variant="bodySmall" color="onHeroSecondary">
            {title}
          </Text>
        </View>
        <FollowButton member={host} />
      </View>
      <View style={styles.figures}>
        <Figure
          icon="timer-outline"
          label={t('summary.duration')}
          value={formatDuration(summary.durationSeconds)}
        />
        <Figure
          icon="eye-outline"
          label={t('summary.viewers')}
          value={formatNumber(summary.totalViewerCount)}
        />
        <Figure
          icon="diamond-stone"
          label={t('summary.diamonds')}
          value={formatNumber(summary.ranking.diamonds)}
        />
      </View>
    </HeroCard>
  );
}

function Figure({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Icon name={icon} size={22} color="onHeroGold" />
      <Text variant="title" color="onHero">
        {value}
      </Text>
      <Text variant="caption" color="onHero">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.lg },
  host: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.translucent,
  },
}));
