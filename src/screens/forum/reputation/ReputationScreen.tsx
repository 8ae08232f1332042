import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Text } from '../../../components/ui/Text';
import { useCurrentUser } from '../../../services/session/currentUser';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { LevelCard } from './LevelCard';
import { getLevel, LEVELS } from './levels';
import { useReputationEvents } from './queries';
import { ReputationEventRow } from './ReputationEventRow';
import { RulesSheet } from './RulesSheet';

export function ReputationScreen(): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const { reputation } = useCurrentUser();
  const events = useReputationEvents();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  return (
    <Screen
      header={
        <StackHeader
          title={t('reputation.title')}
          trailing={
            <IconButton
              icon="help-circle-outline"
              label={t('reputation.rulesTitle')}
              onPress={() => setAreRulesVisible(true)}
            />
          }
        />
      }
    >
      <PagedList
        query={events}
        header={
          <View style={styles.header}>
            <LevelCard points={reputation} />
            <LevelGrid points={reputation} />
            <SectionHeader title={t('reputation.history')} />
          </View>
        }
        getKey={(event) => event.id}
        renderItem={(event) => <ReputationEventRow event={event} />}
        empty={{
          isInline: true,
          icon: 'star-four-points-outline',
          title: t('reputation.emptyTitle'),
          message: t('reputation.emptyMessage'),
        }}
      />
      <RulesSheet isVisible={areRulesVisible} onClose={() => setAreRulesVisible(false)} />
    </Screen>
  );
}

function LevelGrid({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  return (
    <View style={styles.levels}>
      {LEVELS.map((level) => {
        const isCurrent = level === getLevel(points);
        return (
          <View
            key={level.name}
            accessible
            aria-selected={isCurrent}
            style={[styles.level, isCurrent && styles.currentLevel]}
          >
            <Text
              variant="bodySmall"
              weight="bold"
              align="center"
              color={isCurrent || level.minPoints <= points ? 'action' : 'textSecondary'}
            >
              {t(`levels.${level.name}`)}
            </Text>
            <Text variant="caption" align="center" color="textSecondary">
              {t('reputation.levelStart', { points: formatNumber(level.minPoints) })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.listGap },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  level: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  currentLevel: { borderColor: colors.action, backgroundColor: colors.actionSoft },
}));
