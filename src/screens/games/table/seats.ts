import { useTranslation } from 'react-i18next';
import type { Seat } from '../types';
import { useTable } from './TableContext';

/** Where a seat is drawn. The viewer is at the bottom, and play goes counter-clockwise. */
export type SeatPosition = 'bottom' | 'right' | 'top' | 'left';

const POSITIONS: readonly SeatPosition[] = ['bottom', 'right', 'top', 'left'];
const BOT_NAMES = ['first', 'second', 'third', 'fourth'] as const;

/** A kunya or a compound name keeps its second word. */
const FIRST_NAME = /^((أبو|ابو|أم|ام|عبد|Abu|Umm)\s+)?\S+/;

export function getSeatPosition(seatIndex: number, ownSeat: number, seatCount: number = 4): SeatPosition {
  const distance = (seatIndex - ownSeat + seatCount) % seatCount;
  return POSITIONS[(distance * POSITIONS.length) / seatCount] ?? 'top';
}

export function getFirstName(displayName: string): string {
  return FIRST_NAME.exec(displayName)?.[0] ?? displayName;
}

export function isSeatEmpty(seat: Seat): boolean {
  return !seat.userId && !seat.isBot;
}

/** Returns a function that gives a seat's short name: "you", a member's first name or a bot's name. */
export function useSeatName(): (seatIndex: number) => string {
  const { t } = useTranslation('games');
  const { table, ownSeat } = useTable().state;
  return (seatIndex) => {
    const seat = table.seats[seatIndex];
    if (seatIndex === ownSeat) {
      return t('seat.you');
    }
    if (seat?.member) {
      return getFirstName(seat.member.displayName);
    }
    return seat?.isBot ? t(`seat.botNames.${BOT_NAMES[seatIndex] ?? 'first'}`) : t('seat.empty');
  };
}
