import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoinIcon } from '../../../components/gifts/CoinIcon';
import { GiftDisc } from '../../../components/gifts/GiftIcon';
import { DirectionView } from '../../../components/ui/DirectionView';
import { Icon } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import type { Transaction } from '../queries';
import { describeTransaction, type Perspective } from './describeTransaction';

const DISC_SIZE = 44;

export function TransactionRow({
  transaction,
  perspective,
}: {
  transaction: Transaction;
  perspective: Perspective;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const { kind, amount, giftSend } = transaction;
  const { title, details } = describeTransaction(transaction, perspective);
  const isRefund = kind === 'refund';
  const sign = ['−', '', '+'][Math.sign(amount) + 1];
  const signedAmount = `${sign}${formatNumber(Math.abs(amount))}`;
  return (
    <View accessible style={styles.row}>
      {giftSend ? (
        <GiftDisc gift={giftSend.gift} size={DISC_SIZE} />
      ) : (
        <IconDisc
          icon={isRefund ? 'cash-refund' : 'plus'}
          tint={isRefund ? 'clay' : 'green'}
          size={DISC_SIZE}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="bodySmall" weight="bold">
            {title}
          </Text>
          {giftSend && (
            <MemberName
              member={giftSend.otherMember ?? { displayName: t('history.unknownMember'), isPlus: false }}
              weight="medium"
            />
          )}
        </View>
        <Text variant="caption" color="textTertiary">
          {details}
        </Text>
      </View>
      <View
        role="img"
        aria-label={`${signedAmount} ${t(kind === 'gift_in' ? 'diamondUnit' : 'coinUnit')}`}
        style={styles.amount}
      >
        <DirectionView direction="ltr">
          <Text weight="bold" color={amount > 0 ? 'success' : 'text'}>
            {signedAmount}
          </Text>
        </DirectionView>
        {kind === 'gift_in' ? <Icon name="diamond-stone" size={16} tint="blue" /> : <CoinIcon />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
