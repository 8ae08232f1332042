import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';
import { createChatMessage, ROOM_CHANNEL } from '../../../dev/testing/rooms';
import { ChatBar } from './ChatBar';
import { createChat, MAX_ENTRY_COUNT } from './chatStore';

async function renderBar() {
  const { server } = await renderScreen(<ChatBar channel={ROOM_CHANNEL} isDisabled={false} />);
  await waitFor(() => expect(server.realtime.handshakes).toHaveLength(1));
  return server.realtime;
}

async function sendText(text: string) {
  await fireEvent.changeText(screen.getByLabelText('اكتب رسالة'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'إرسال' }));
}

test('a sent message leaves the input', async () => {
  const realtime = await renderBar();

  await sendText(' هلا والله ');

  expect(realtime.getCommands('chat.send')).toMatchObject([{ payload: { text: 'هلا والله' } }]);
  expect(screen.getByLabelText('اكتب رسالة')).toHaveDisplayValue('');
});

test('a refused message returns to the input with the reason', async () => {
  const realtime = await renderBar();
  realtime.onCommand('chat.send', () => ({ errorCode: 'rate_limited' }));

  await sendText('هلا والله');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('اكتب رسالة')).toHaveDisplayValue('هلا والله');
});

test('a message of more than 200 characters is not sent', async () => {
  const realtime = await renderBar();

  await sendText('م'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/200/);
  expect(realtime.getCommands('chat.send')).toEqual([]);
});

test('a message that the history already holds appears once', () => {
  const chat = createChat();
  chat.setHistory([createChatMessage()]);

  chat.handlers['chat.message'](createChatMessage());

  expect(chat.store.getState().entries).toHaveLength(1);
});

test('the oldest entry is dropped at the limit', () => {
  const chat = createChat();

  for (let number = 0; number <= MAX_ENTRY_COUNT; number++) {
    chat.handlers['chat.message'](createChatMessage({ id: String(number) }));
  }

  expect(chat.store.getState().entries.at(-1)?.id).toBe('1');
});

test('a deleted message disappears', () => {
  const chat = createChat();
  chat.setHistory([createChatMessage({ id: 'reported' })]);

  chat.handlers['chat.deleted']({ id: 'reported' });

  expect(chat.store.getState().entries).toEqual([]);
});
