import { i18n } from '../../../i18n/i18n';
import type { Schemas } from '../../../services/api/types';
import { joinDetails } from '../../../utils/text';

export type Supporter = Schemas['LiveSupporter'];

/** Returns what a screen reader says for one entry of the ranking. */
export function describeSupporter({ member, coins }: Supporter, rank: number): string {
  return joinDetails([
    i18n.t('supporters.rank', { ns: 'live', rank }),
    member.displayName,
    i18n.t('coins', { ns: 'gifts', count: coins }),
  ]);
}
