import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonDetail } from '../../../components/ui/Skeleton';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { AdminGate } from '../../admin/AdminGate';
import { BalanceCard } from '../BalanceCard';
import { TransactionList } from '../history/TransactionList';
import { useMemberTransactions, useMemberWallet } from './queries';

export function AdminLedgerScreen({ route }: ScreenProps<'AdminLedger'>): ReactElement {
  const { t } = useTranslation('wallet');
  const memberWallet = useMemberWallet(route.params.userId);
  const transactions = useMemberTransactions(route.params.userId);
  return (
    <AdminGate>
      <Screen
        header={<StackHeader title={t('admin.ledger')} subtitle={memberWallet.data?.member.displayName} />}
      >
        <QueryView query={memberWallet} skeleton={<SkeletonDetail />}>
          {({ wallet }) => (
            <TransactionList
              query={transactions}
              perspective="other"
              isInline
              empty={{ icon: 'receipt-text-outline', title: t('history.empty.title') }}
              onRefresh={() => Promise.all([memberWallet.refetch(), transactions.refetch()])}
              header={
                <View>
                  <BalanceCard caption={t('admin.balance')} wallet={wallet} />
                  <SectionHeader title={t('history.title')} />
                </View>
              }
            />
          )}
        </QueryView>
      </Screen>
    </AdminGate>
  );
}
