import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWallet } from '../../components/gifts/queries';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { BalanceCard } from './BalanceCard';
import { TransactionList } from './history/TransactionList';
import { PackGrid } from './PackGrid';
import { OffersView } from './purchase/OffersView';
import { PurchaseOutcomeSheet } from './purchase/PurchaseOutcomeSheet';
import { useOffers } from './purchase/useOffers';
import { usePurchaseFlow } from './purchase/usePurchaseFlow';
import { useTransactions } from './queries';
import { WalletHelpSheet } from './WalletHelpSheet';

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const wallet = useWallet();
  const transactions = useTransactions();
  const offers = useOffers();
  const flow = usePurchaseFlow();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  const helpButton = (
    <IconButton icon="help-circle-outline" label={t('help.title')} onPress={() => setIsHelpVisible(true)} />
  );
  return (
    <Screen header={<StackHeader title={t('title')} trailing={helpButton} />}>
      <QueryView query={wallet} skeleton={<SkeletonDetail />}>
        {(balances) => (
          <TransactionList
            query={transactions}
            isInline
            empty={{
              icon: 'receipt-text-outline',
              title: t('history.empty.title'),
              message: t('history.empty.message'),
            }}
            onRefresh={() => Promise.all([wallet.refetch(), transactions.refetch(), offers.refetch()])}
            header={
              <View>
                <BalanceCard
                  caption={t('balance')}
                  wallet={balances}
                  onPressDiamonds={() => navigation.navigate('WalletHistory', { kind: 'gift_in' })}
                />
                <SectionHeader title={t('topUp')} style={styles.section} />
                <OffersView query={offers} list="packs">
                  {({ packs }) => <PackGrid packs={packs} flow={flow} />}
                </OffersView>
                <SectionHeader
                  title={t('history.title')}
                  onSeeAll={
                    transactions.data?.length ? () => navigation.navigate('WalletHistory') : undefined
                  }
                  style={styles.section}
                />
              </View>
            }
          />
        )}
      </QueryView>
      <PurchaseOutcomeSheet flow={flow} />
      <WalletHelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.sm },
}));
