import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipSelect, type Option } from '../../../components/ui/ChipRow';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { useTransactions, type TransactionKind } from '../queries';
import { TransactionList } from './TransactionList';

const KINDS: readonly TransactionKind[] = ['gift_in', 'gift_out', 'topup', 'refund'];

export function WalletHistoryScreen({ route }: ScreenProps<'WalletHistory'>): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const [kind, setKind] = useState(KINDS.find((candidate) => candidate === route.params?.kind));
  const transactions = useTransactions(kind);
  const options: Option<TransactionKind | undefined>[] = [
    { value: undefined, label: t('common:all') },
    ...KINDS.map((value) => ({ value, label: t(`history.filters.${value}`) })),
  ];
  const emptyKey = kind === 'gift_in' ? 'emptyReceived' : 'empty';
  return (
    <Screen header={<StackHeader title={t('history.title')} />}>
      <ChipSelect options={options} value={kind} onChange={setKind} style={styles.filters} />
      <TransactionList
        query={transactions}
        empty={{
          icon: kind === 'gift_in' ? 'gift-open-outline' : 'receipt-text-outline',
          title: t(`history.${emptyKey}.title`),
          message: t(`history.${emptyKey}.message`),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: spacing.sm },
});
