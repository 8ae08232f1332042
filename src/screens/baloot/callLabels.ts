import type { TFunction } from 'i18next';
import { countCompletedTricks, isAuction, listPlays } from './round';
import type { BalootMove, BalootView, Contract } from './types';

type Translate = TFunction<'baloot'>;
type CallContext = Pick<BalootView, 'phase' | 'biddingRound'>;

const RAISES = ['double', 'triple', 'four', 'qahwa'] as const;

/** Returns a call in the players' words, which depend on when it is made. */
export function getCallLabel(t: Translate, move: BalootMove, { phase, biddingRound }: CallContext): string {
  const isSecondRound = biddingRound === 2 && phase !== 'doubling';
  if (move.type === 'pass' && isSecondRound) {
    return t('calls.secondPass');
  }
  if (move.type === 'hokum' && isSecondRound && phase === 'opening') {
    return t('calls.secondHokum');
  }
  if (move.type === 'sun' && phase === 'claim') {
    return t(isSecondRound ? 'calls.secondClaim' : 'calls.claim');
  }
  const label = t(`calls.${move.type}`);
  return move.isLocked ? t('locked', { call: label }) : label;
}

export function getContractLabel(t: Translate, contract: Contract): string {
  return t(`calls.${contract.isAshkal ? 'ashkal' : contract.mode}`);
}

/** Returns null for an undoubled contract. */
export function getRaiseLabel(t: Translate, contract: Contract): string | null {
  const raise = RAISES[contract.level - 2];
  return raise
    ? getCallLabel(t, { type: raise, isLocked: contract.isLocked }, { phase: 'doubling', biddingRound: 1 })
    : null;
}

export interface Speech {
  text: string;
  /** The cards of a project that is being shown. */
  cards: string[];
}

/** Returns what `seat` has just said: its latest call, or what it announced with its latest card. */
export function getSpeech(t: Translate, view: BalootView, seat: number): Speech | null {
  if (isAuction(view)) {
    const call = view.calls.filter((candidate) => candidate.seat === seat).at(-1);
    const isCurrent = call && (call.biddingRound === view.biddingRound || view.calls.at(-1) === call);
    return isCurrent ? { text: getCallLabel(t, call.move, call), cards: [] } : null;
  }
  const isBetweenTricks = view.trick.cards.length === 0;
  const trick = isBetweenTricks ? view.lastTrick : view.trick;
  if (!trick || view.phase === 'roundOver') {
    return null;
  }
  const trickIndex = countCompletedTricks(view) - (isBetweenTricks ? 1 : 0);
  const playedCard = listPlays(trick).find((play) => play.seat === seat)?.card;
  const declarations = view.declarations.filter((declaration) => {
    if (declaration.seat !== seat) {
      return false;
    }
    if (declaration.type === 'baloot') {
      return playedCard !== undefined && declaration.cards.includes(playedCard);
    }
    return trickIndex === 0 || (trickIndex === 1 && declaration.cards.length > 0);
  });
  const words: string[] = declarations.map(({ type }) => t(`projects.${type}`));
  if (trick.isEkka && trick.leader === seat) {
    words.push(t('ekka'));
  }
  const cards = declarations.flatMap((declaration) =>
    declaration.type === 'baloot' ? [] : declaration.cards,
  );
  return words.length > 0 ? { text: words.join(' + '), cards } : null;
}
