import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RenderedScreen } from '../../../dev/testing/renderScreen';
import { createTable, createTableState, renderTable } from '../../../dev/testing/tables';
import type { BalootMove, BalootView } from './types';

const playing: BalootView = {
  game: 'baloot',
  seat: 0,
  phase: 'playing',
  dealer: 3,
  biddingRound: 1,
  faceUpCard: 'JH',
  hand: ['10S', 'KS', '7D'],
  handCounts: [3, 3, 3, 3],
  calls: [],
  contract: { mode: 'hokum', trumpSuit: 'H', buyer: 1, isAshkal: false, level: 1, isLocked: false },
  legalCalls: [],
  legalCards: ['10S', 'KS'],
  ekkaCards: [],
  ownProjects: [],
  declarations: [],
  trick: { leader: 0, cards: [], winner: 0, isEkka: false },
  trickCounts: [0, 0],
  scores: [64, 48],
  sheet: [],
};

function renderView(overrides: Partial<BalootView>): Promise<RenderedScreen> {
  return renderTable(createTableState({ view: { ...playing, ...overrides } }));
}

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) {
    await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  }
}

async function getSentMove({ server }: RenderedScreen): Promise<BalootMove> {
  await waitFor(() => expect(server.realtime.getCommands('table.move')).toHaveLength(1));
  return (server.realtime.getCommands('table.move')[0]?.payload as { move: BalootMove }).move;
}

test('an illegal card cannot be pressed', async () => {
  await renderView({});

  expect(await screen.findByRole('button', { name: '7 الديمن' })).toBeDisabled();
});

test('a card is played by its second tap', async () => {
  const rendered = await renderView({});

  await pressButtons('10 السبيت', 'شايب السبيت', 'شايب السبيت');

  expect(await getSentMove(rendered)).toEqual({ type: 'play', card: 'KS', isEkka: false });
});

test('Ekka is called with an eligible card', async () => {
  const rendered = await renderView({ ekkaCards: ['10S'] });

  await pressButtons('10 السبيت', '10 السبيت');

  expect(await getSentMove(rendered)).toMatchObject({ isEkka: true });
});

test('a player can keep a project undeclared', async () => {
  const rendered = await renderView({ ownProjects: [{ type: 'sira', cards: [] }] });

  await pressButtons('أعلن سرا', '10 السبيت', '10 السبيت');

  expect(await getSentMove(rendered)).toMatchObject({ skipsProjects: true });
});

test('the second bidding round uses its own words', async () => {
  await renderView({
    phase: 'opening',
    biddingRound: 2,
    legalCards: [],
    legalCalls: [{ type: 'hokum' }, { type: 'pass' }],
  });

  expect(await screen.findByRole('button', { name: 'حكم ثاني' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'ولا' })).toBeVisible();
});

test('a locked Double is sent as the server offered it', async () => {
  const legalCalls: BalootMove[] = [{ type: 'double' }, { type: 'double', isLocked: true }];
  const rendered = await renderView({ phase: 'doubling', legalCards: [], legalCalls });

  await pressButtons('دبل مقفل');

  expect(await getSentMove(rendered)).toEqual({ type: 'double', isLocked: true });
});

test('a project is announced with its owner’s first card', async () => {
  await renderView({
    trick: { leader: 3, cards: ['AS'], winner: 3, isEkka: false },
    declarations: [{ seat: 3, type: 'fifty', cards: [] }],
  });

  expect(await screen.findByText('خمسين')).toBeOnTheScreen();
});

test('the score is shown from the viewer’s side', async () => {
  await renderTable(createTableState({ ownSeat: 1, view: { ...playing, seat: 1 } }));

  expect(await screen.findByLabelText('لنا 48، لهم 64')).toBeVisible();
});

test('the winner can ask for a rematch', async () => {
  const table = createTable({ status: 'finished', winnerSeats: [0, 2] });
  const { server } = await renderTable(createTableState({ table, turn: undefined, view: playing }));

  await pressButtons('مباراة ثانية');

  expect(screen.getByText('كفو، مبروك الفوز!')).toBeVisible();
  await waitFor(() => expect(server.realtime.getCommands('table.rematch')).toHaveLength(1));
});
