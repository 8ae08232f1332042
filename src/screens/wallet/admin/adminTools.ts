import { i18n } from '../../../i18n/i18n';
import type { AdminTool } from '../../admin/sections';

export const WALLET_TOOLS: readonly AdminTool[] = [
  {
    icon: 'gift-outline',
    tint: 'gold',
    getTitle: () => i18n.t('admin.catalogue.title', { ns: 'wallet' }),
    getSubtitle: () => i18n.t('admin.catalogue.subtitle', { ns: 'wallet' }),
    screen: 'AdminGifts',
  },
  {
    icon: 'wallet-outline',
    tint: 'gold',
    getTitle: () => i18n.t('admin.ledgers.title', { ns: 'wallet' }),
    getSubtitle: () => i18n.t('admin.ledgers.subtitle', { ns: 'wallet' }),
    screen: 'AdminLedgerSearch',
  },
];
