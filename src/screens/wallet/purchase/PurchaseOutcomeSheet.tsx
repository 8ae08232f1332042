import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SaduSides } from '../../../components/ui/Sadu';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { i18n } from '../../../i18n/i18n';
import { getErrorMessage } from '../../../services/api/errorMessage';
import type { TintName } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { CoinStacks } from '../CoinStacks';
import { PlusEmblem } from '../plus/PlusEmblem';
import type { PurchaseFlow, PurchaseOutcome } from './usePurchaseFlow';

const APPEARANCES: Record<
  Exclude<PurchaseOutcome['status'], 'toppedUp' | 'subscribed'>,
  { icon: IconName; tint: TintName }
> = {
  cancelled: { icon: 'cart-remove', tint: 'slate' },
  pending: { icon: 'timer-sand', tint: 'blue' },
  refused: { icon: 'credit-card-off-outline', tint: 'clay' },
  unavailable: { icon: 'store-off-outline', tint: 'slate' },
  nothingToRestore: { icon: 'history', tint: 'slate' },
  unconfirmed: { icon: 'cloud-sync-outline', tint: 'blue' },
  rejected: { icon: 'alert-circle-outline', tint: 'clay' },
};

function describeOutcome(outcome: PurchaseOutcome): string {
  if (outcome.status === 'rejected') {
    return getErrorMessage(outcome.error, 'wallet');
  }
  if (outcome.status !== 'toppedUp') {
    return i18n.t(`purchase.${outcome.status}.message`, { ns: 'wallet' });
  }
  const formatCoins = (count: number): string => i18n.t('coins', { ns: 'gifts', count });
  const { coins, wallet } = outcome.purchase;
  const message = i18n.t('purchase.toppedUp.message', { ns: 'wallet', coins: formatCoins(coins) });
  return `${message}\n${i18n.t('purchase.toppedUp.balance', { ns: 'wallet', coins: formatCoins(wallet.coins) })}`;
}

function OutcomeArt({ status }: Pick<PurchaseOutcome, 'status'>): ReactElement {
  switch (status) {
    case 'toppedUp':
      return <CoinStacks level={4} width={150} />;
    case 'subscribed':
      return <PlusEmblem size={88} />;
    default:
      return <IconDisc {...APPEARANCES[status]} size={88} />;
  }
}

/** Says how a purchase or a restore ended. */
export function PurchaseOutcomeSheet({ flow }: { flow: PurchaseFlow }): ReactElement | null {
  const { t } = useTranslation(['wallet', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { outcome, dismissOutcome } = flow;
  if (!outcome) {
    return null;
  }
  const isSuccess = 'purchase' in outcome;
  const footer =
    outcome.status === 'unconfirmed' ? (
      <>
        <Button
          label={t('common:actions.retry')}
          isLoading={!!flow.runningAction}
          onPress={() => flow.startAction({ type: 'redeem', transaction: outcome.transaction })}
        />
        <Button label={t('common:actions.close')} variant="text" onPress={dismissOutcome} />
      </>
    ) : (
      <Button
        label={t(isSuccess ? 'common:actions.done' : 'common:actions.close')}
        variant={isSuccess ? 'gold' : 'primary'}
        onPress={dismissOutcome}
      />
    );
  return (
    <Sheet isVisible={flow.isOutcomeVisible} onClose={dismissOutcome} footer={footer}>
      <View style={styles.content}>
        {isSuccess && <SaduSides size={170} top={0} color={colors.goldAccent} opacity={0.16} />}
        <OutcomeArt status={outcome.status} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t(`purchase.${outcome.status}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {describeOutcome(outcome)}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.gutter,
    padding: spacing.xxl,
    overflow: 'hidden',
  },
  title: { marginTop: spacing.md },
}));
