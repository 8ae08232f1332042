import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import type { DevServer } from './DevServer';
import { getButton } from './tables';

const PLAY_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 5000;
/** Cards overlap, so only their left edge is certain to be uncovered. */
const CARD_EDGE = { x: 10, y: 30 };

export function getOwnCards(page: Page): Locator {
  return page.getByRole('group', { name: 'ورقك' }).getByRole('button');
}

export function getTableMelds(page: Page): Locator {
  return page.getByRole('group', { name: 'المجموعات النازلة' });
}

export function getRoundSummary(page: Page): Locator {
  return page.getByRole('region', { name: 'نتيجة الجولة' });
}

export async function selectCard(card: Locator): Promise<void> {
  await card.click({ position: CARD_EDGE, timeout: ACTION_TIMEOUT_MS });
}

export async function dragCard(card: Locator, target: Locator): Promise<void> {
  await card.dragTo(target, { sourcePosition: CARD_EDGE, steps: 8, timeout: ACTION_TIMEOUT_MS });
}

function getEnabledButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true, disabled: false }).first();
}

async function pressIfEnabled(page: Page, name: string | RegExp): Promise<boolean> {
  const isEnabled = await getEnabledButton(page, name).isVisible();
  if (isEnabled) {
    await getEnabledButton(page, name).click({ timeout: ACTION_TIMEOUT_MS });
  }
  return isEnabled;
}

/** Makes the player's next move: takes or draws a card, melds if the sorted hand allows it, or discards. */
async function playMove(page: Page): Promise<void> {
  for (const name of ['نزول', /^خذ من النار/, 'اسحب من الكومة', 'ارمِ الورقة']) {
    if (await pressIfEnabled(page, name)) {
      return;
    }
  }
  await pressIfEnabled(page, 'إلغاء الاختيار');
  await pressIfEnabled(page, 'رتّب ورقي');
  if (!(await getButton(page, 'نزول').isVisible())) {
    await selectCard(getOwnCards(page).last());
  }
}

/** Plays through the screen until `goal` appears, with rematches if need be. The clock skips the bots' pauses. */
export async function playHandUntil(server: DevServer, page: Page, goal: Locator): Promise<void> {
  await expect(async () => {
    if (await goal.isVisible()) {
      return;
    }
    if (await page.getByText('دورك', { exact: true }).isVisible()) {
      await playMove(page);
    } else if (!(await pressIfEnabled(page, 'مباراة ثانية'))) {
      await server.advanceClock(1);
    }
    expect(await goal.isVisible()).toBe(true);
  }).toPass({ timeout: PLAY_TIMEOUT_MS, intervals: [50] });
}
