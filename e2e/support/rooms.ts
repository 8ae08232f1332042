import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';
import type { ClientCommands } from '../../src/services/realtime/protocol';
import type { DevServer, Member } from './DevServer';

export interface Attendee extends Member {
  /** Resolves when the server has acknowledged the command. */
  sendCommand<Type extends keyof ClientCommands>(type: Type, payload?: ClientCommands[Type]): Promise<void>;
}

export function createRoom(
  owner: Member,
  overrides: Partial<Schemas['RoomInput']> = {},
): Promise<Schemas['Room']> {
  const body = { name: 'مجلس السمر', visibility: 'public', seatCount: 8, ...overrides } as const;
  return owner.api.request('post', '/rooms', { body });
}

/** Joins a room without the app. Node 20 has no WebSocket, so the socket lives in the otherwise unused `host`. */
export async function joinWithoutApp(
  host: Page,
  server: DevServer,
  member: Member,
  roomId: string,
): Promise<Attendee> {
  if (!host.url().startsWith(server.url)) {
    await host.goto(`${server.url}/healthz`);
  }
  const socket = await host.evaluateHandle(
    (token) =>
      new Promise<WebSocket>((resolve, reject) => {
        const opened = new WebSocket(`ws://${location.host}/ws`, ['ezwa.v1', `bearer.${token}`]);
        opened.onopen = () => resolve(opened);
        opened.onerror = reject;
      }),
    member.token,
  );
  const sendCommand: Attendee['sendCommand'] = async (type, payload) => {
    const answer = await socket.evaluate(
      (opened, command) =>
        new Promise((resolve) => {
          const id = crypto.randomUUID();
          opened.addEventListener(
            'message',
            ({ data }) => JSON.parse(data).id === id && resolve(JSON.parse(data)),
          );
          opened.send(JSON.stringify({ id, ...command }));
        }),
      { type: type as string, channel: `room:${roomId}`, payload: payload as unknown },
    );
    expect(answer, `the answer to ${type}`).toMatchObject({ type: 'ack' });
  };
  await sendCommand('room.join');
  return { ...member, sendCommand };
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Finds a seat by its number and the rest of its label, a regular expression. */
export function getSeat(page: Page, seatNumber: number, labelPattern = ''): Locator {
  return getButton(page, new RegExp(`^المقعد ${seatNumber}، ${labelPattern}`));
}

/** Presses `action` in the sheet that `opener` opens, and waits until that action has left the screen. */
export async function chooseFromSheet(page: Page, opener: Locator, action: string | RegExp): Promise<void> {
  await opener.click();
  const row = await getButton(page, action).elementHandle();
  await row?.click();
  await row?.waitForElementState('hidden');
}
