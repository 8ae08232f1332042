import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../../src/services/api/types';
import type { DevServer, Member } from './DevServer';

const PLAY_TIMEOUT_MS = 200_000;
const CLICK_TIMEOUT_MS = 3000;
/** Cards overlap, so only their top left corner is certain to be uncovered. */
export const CARD_CORNER = { x: 16, y: 30 };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function getTable(member: Member): Promise<Schemas['GameTable']> {
  const { table } = await member.api.request('get', '/me/table');
  if (!table) {
    throw new Error(`member ${member.id} has no table`);
  }
  return table;
}

/** Lets timeouts and bots play `member`'s match to its end. */
export async function skipToMatchEnd(server: DevServer, member: Member): Promise<void> {
  while ((await getTable(member)).status === 'playing') {
    await server.advanceClock(35);
  }
}

export function getLegalCards(page: Page): Locator {
  return page.getByRole('group', { name: 'ورقك' }).getByRole('button', { disabled: false });
}

/** Makes one tap if it is this player's turn. They bid Sun when they can, so that no round is cancelled. */
async function tapBalootControl(page: Page): Promise<void> {
  const controls = ['صن', /^(بس|ولا)$/, 'العب الورقة المختارة'].map((name) => getButton(page, name));
  for (const control of controls) {
    if ((await control.count()) > 0 && (await control.isEnabled({ timeout: CLICK_TIMEOUT_MS }))) {
      await control.click({ timeout: CLICK_TIMEOUT_MS });
      return;
    }
  }
  if ((await getLegalCards(page).count()) > 0) {
    await getLegalCards(page).first().click({ position: CARD_CORNER, timeout: CLICK_TIMEOUT_MS });
  }
}

/** Plays the turns of `pages` through their screens until `goal` appears. */
export async function playBalootUntil(pages: Page[], goal: Locator): Promise<void> {
  await expect(async () => {
    for (const page of pages) {
      if ((await goal.count()) === 0) {
        await tapBalootControl(page);
      }
    }
    expect(await goal.count()).toBeGreaterThan(0);
  }).toPass({ timeout: PLAY_TIMEOUT_MS, intervals: [100] });
}
