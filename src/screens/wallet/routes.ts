import { i18n } from '../../i18n/i18n';
import type { FeatureRoutes } from '../../navigation/types';
import { AdminGiftFormScreen } from './admin/AdminGiftFormScreen';
import { AdminGiftsScreen } from './admin/AdminGiftsScreen';
import { AdminLedgerScreen } from './admin/AdminLedgerScreen';
import { AdminLedgerSearchScreen } from './admin/AdminLedgerSearchScreen';
import { WalletHistoryScreen } from './history/WalletHistoryScreen';
import { PlusCard } from './plus/PlusCard';
import { PlusScreen } from './plus/PlusScreen';
import type { TransactionKind } from './queries';
import { WalletScreen } from './WalletScreen';
import { WalletSync } from './WalletSync';

declare module '../../navigation/types' {
  interface ScreenParams {
    Wallet: undefined;
    WalletHistory: { kind?: TransactionKind } | undefined;
    Plus: undefined;
    AdminGifts: undefined;
    /** Without `giftId` the form adds a gift. */
    AdminGiftForm: { giftId?: string } | undefined;
    AdminLedgerSearch: undefined;
    AdminLedger: { userId: string };
  }
}

export const walletRoutes: FeatureRoutes = {
  screens: {
    Wallet: { getComponent: () => WalletScreen, path: 'wallet' },
    WalletHistory: { getComponent: () => WalletHistoryScreen, path: 'wallet/history' },
    Plus: { getComponent: () => PlusScreen, path: 'plus' },
    AdminGifts: { getComponent: () => AdminGiftsScreen, path: 'admin/gifts' },
    AdminGiftForm: { getComponent: () => AdminGiftFormScreen },
    AdminLedgerSearch: { getComponent: () => AdminLedgerSearchScreen, path: 'admin/ledgers' },
    AdminLedger: { getComponent: () => AdminLedgerScreen, path: 'admin/ledgers/:userId' },
  },
  overlays: [WalletSync],
  moreTiles: [
    {
      order: 60,
      icon: 'wallet-outline',
      tint: 'gold',
      getLabel: () => i18n.t('title', { ns: 'wallet' }),
      path: 'wallet',
    },
  ],
  moreCards: [PlusCard],
};
