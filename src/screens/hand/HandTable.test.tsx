import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHandView } from '../../../dev/testing/hand';
import type { RenderedScreen } from '../../../dev/testing/renderScreen';
import { createTable, createTableState, renderTable } from '../../../dev/testing/tables';
import type { HandMove, HandView } from './types';

const { hand, bestMelds } = createHandView();
const beforeTaking: Partial<HandView> = {
  phase: 'draw',
  hand: hand.filter((card) => card !== '9D:0'),
  topDiscard: '9D:0',
  bestMelds: bestMelds.slice(0, 1),
};

function renderView(overrides: Partial<HandView> = {}): Promise<RenderedScreen> {
  return renderTable(
    createTableState({ table: createTable({ game: 'hand' }), view: createHandView(overrides) }),
  );
}

async function pressControl(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function getSentMove({ server }: RenderedScreen): Promise<HandMove> {
  await waitFor(() => expect(server.realtime.getCommands('table.move')).toHaveLength(1));
  return (server.realtime.getCommands('table.move')[0]?.payload as { move: HandMove }).move;
}

test('shows the running total against the threshold', async () => {
  await renderView();

  expect(screen.getByRole('progressbar', { name: /67.*64/ })).toBeOnTheScreen();
});

test('lays the arranged groups as one opening', async () => {
  const rendered = await renderView();

  await pressControl('نزول');

  expect(await getSentMove(rendered)).toEqual({ type: 'meld', melds: bestMelds });
});

test('offers no opening below the threshold', async () => {
  await renderView({ requiredValue: 68, legalMelds: [] });

  expect(screen.queryByRole('button', { name: 'نزول' })).toBeNull();
});

test('offers a Hand below the threshold', async () => {
  await renderView({ requiredValue: 80, hand: hand.slice(1) });

  expect(screen.getByRole('button', { name: 'نزول' })).toBeEnabled();
});

test('groups selected cards without dragging', async () => {
  await renderView({ hand: ['9S:0', 'KS:0', '9C:0', '2D:0', '9D:0'], bestMelds: [] });

  for (const card of screen.getAllByRole('button', { name: /^\W?9/ })) {
    await fireEvent.press(card);
  }
  await pressControl('اجمع الأوراق');

  expect(screen.getByText(/متشابهة.*27/)).toBeOnTheScreen();
});

test('sends the taken discard together with its melds', async () => {
  const rendered = await renderView(beforeTaking);

  await pressControl(/خذ من النار/);
  await pressControl('نزول');

  expect(await getSentMove(rendered)).toEqual({ type: 'meld', melds: bestMelds });
});

test('puts a taken discard back without sending a move', async () => {
  const { server } = await renderView(beforeTaking);

  await pressControl(/خذ من النار/);
  await pressControl('رجّع الورقة للنار');

  expect(screen.getByRole('button', { name: /خذ من النار/ })).toBeEnabled();
  expect(server.realtime.getCommands('table.move')).toEqual([]);
});

test('discards the selected card', async () => {
  const rendered = await renderView();

  await pressControl(/شايب/);
  await pressControl('ارمِ الورقة');

  expect(await getSentMove(rendered)).toEqual({ type: 'discard', card: 'KH:0' });
});

test('asks which end of a run takes a joker', async () => {
  const low: HandMove = { type: 'layOff', card: 'JK:0', meldIndex: 0, position: 'low' };
  const legalLayOffs: HandMove[] = [low, { ...low, position: 'high' }];
  const rendered = await renderView({
    hand: ['JK:0', '5D:0'],
    bestMelds: [],
    requiredValue: 0,
    legalLayOffs,
  });

  await pressControl(/جوكر/);
  await pressControl(/^مجموعة/);
  await pressControl('قبل أصغر ورقة');

  expect(await getSentMove(rendered)).toEqual(low);
});
