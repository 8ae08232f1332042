import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { CoinAmount } from '../../../components/gifts/CoinAmount';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { useOwnSupport } from '../queries';
import type { LiveSession } from '../room/useLiveSession';
import { Leaderboard } from './Leaderboard';
import { getNextGoal } from './ownStanding';

interface SupportersSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  session: LiveSession;
  /** Called after this sheet has closed, when the gift tray can open. */
  onSendGift: () => void;
}

export function SupportersSheet({
  session,
  isVisible,
  onClose,
  onSendGift,
}: SupportersSheetProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const supporters = useStore(session.store, (state) => state.ranking.supporters);
  const isGiftRequested = useRef(false);

  const requestGift = (): void => {
    isGiftRequested.current = true;
    onClose();
  };
  const openRequestedTray = (): void => {
    if (isGiftRequested.current) {
      isGiftRequested.current = false;
      onSendGift();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={openRequestedTray}
      title={t('supporters.title')}
      subtitle={t('supporters.subtitle')}
      heightFraction={0.8}
      footer={!session.isHost && <OwnSupport session={session} onPressGift={requestGift} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {supporters.length > 0 ? (
          <Leaderboard supporters={supporters} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            tint="gold"
            title={t('supporters.emptyTitle')}
            message={t('supporters.emptyMessage')}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

function OwnSupport({
  session,
  onPressGift,
}: {
  session: LiveSession;
  onPressGift: () => void;
}): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { supporters, totalCoins } = useStore(session.store, (state) => state.ranking);
  const { data: own, refetch } = useOwnSupport(session.streamId);
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, totalCoins]);
  const goal = own && getNextGoal(supporters, own);

  return (
    <View style={styles.own}>
      {own?.rank !== undefined && (
        <Text
          variant="title"
          color="goldText"
          align="center"
          aria-label={t('supporters.rank', { rank: own.rank })}
          style={styles.rank}
        >
          {formatNumber(own.rank)}
        </Text>
      )}
      <View style={styles.texts}>
        <View style={styles.total}>
          <Text variant="bodySmall" weight="bold">
            {t('supporters.ownTotal')}
          </Text>
          {own && <CoinAmount coins={own.coins} variant="bodySmall" weight="bold" />}
        </View>
        {goal && (
          <Text variant="caption" color="textSecondary">
            {'coins' in goal
              ? t(`supporters.${goal.name}`, { coins: goal.coins })
              : t(`supporters.${goal.name}`)}
          </Text>
        )}
      </View>
      <Button
        variant="gold"
        size="small"
        icon="gift"
        label={t('supporters.sendGift')}
        isDisabled={!session.isJoined}
        onPress={onPressGift}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  own: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  rank: { minWidth: 24 },
  texts: { flexGrow: 1, flexBasis: 80 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
}));
