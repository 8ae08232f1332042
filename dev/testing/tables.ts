import { screen } from '@testing-library/react-native';
import { TableScreen } from '../../src/screens/games/TableScreen';
import type { Schemas } from '../../src/services/api/types';
import { createMember, createUser } from './accounts';
import { FakeServer } from './fakeServer';
import { renderScreen, type RenderedScreen, type RenderOptions } from './renderScreen';

const TABLE_ID = '00000000-0000-4000-8000-0000000000aa';
export const TABLE_CHANNEL = `table:${TABLE_ID}`;

export function createSeat(
  index: number,
  occupant: Schemas['Member'] | 'bot' | 'empty',
): Schemas['GameSeat'] {
  const member = typeof occupant === 'string' ? undefined : occupant;
  return {
    index,
    member,
    userId: member?.id,
    isBot: occupant === 'bot',
    isConnected: member !== undefined,
    isMuted: true,
    winCount: 0,
    isReadyForRematch: false,
  };
}

/** A Baloot match of the signed-in member, who hosts it from seat 0, another member and two bots. */
export function createTable(overrides: Partial<Schemas['GameTable']> = {}): Schemas['GameTable'] {
  return {
    id: TABLE_ID,
    game: 'baloot',
    hostId: createUser().id,
    inviteCode: 'K7M4QABC',
    visibility: 'public',
    status: 'playing',
    botLevel: 'hard',
    seats: [createUser(), createMember(), 'bot' as const, 'bot' as const].map((occupant, index) =>
      createSeat(index, occupant),
    ),
    score: [],
    winnerSeats: [],
    ...overrides,
  };
}

/** A state in which it is the signed-in member's turn. */
export function createTableState(
  overrides: Partial<Schemas['GameTableState']> = {},
): Schemas['GameTableState'] {
  const turn = { seat: 0, number: 1, remainingMs: 30_000, durationMs: 30_000 };
  return { table: createTable(), version: 1, ownSeat: 0, matchIndex: 0, moveCount: 7, turn, ...overrides };
}

/** Renders the table screen with `state` as its snapshot. */
export async function renderTable(
  state: Schemas['GameTableState'],
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const server = new FakeServer({ 'POST /rtc-tokens': { token: 'media-token' }, 'DELETE /me/table': null });
  server.realtime.setSnapshot(TABLE_CHANNEL, state);
  const rendered = await renderScreen(TableScreen, { server, params: { tableId: TABLE_ID }, ...options });
  await screen.findByRole('button', { name: 'خيارات أخرى' });
  return rendered;
}
