import type { Locator, Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './app';
import { getButton } from './tables';

export const ARCADE_GAMES = [
  { game: 'cells', title: 'الخلايا' },
  { game: 'snake', title: 'الثعبان' },
] as const;

/** Above the buttons of the game-over card, which can appear during a drag. */
const TOUCH_ORIGIN = { x: PHONE_VIEWPORT.width / 2, y: 300 };
const DRAG_DISTANCE = 120;

/** Goes from the games hub through the first-play hint into a run. */
export async function startFirstRun(page: Page, title: string): Promise<void> {
  await getButton(page, title).click();
  await getButton(page, 'العب').click();
  await getButton(page, 'يلا نبدأ').click();
}

export function getReplayButton(page: Page): Locator {
  return getButton(page, 'العب مرة ثانية');
}

/** Starts a new drag towards `heading`, in radians clockwise from the right, and keeps holding it. */
export async function steer(page: Page, heading: number): Promise<void> {
  const { x, y } = TOUCH_ORIGIN;
  await page.mouse.up();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + Math.cos(heading) * DRAG_DISTANCE, y + Math.sin(heading) * DRAG_DISTANCE, {
    steps: 4,
  });
}

/** Steers in a changing direction until the score is above 0. It replays a run that ends without points. */
export async function playUntilScored(page: Page): Promise<void> {
  for (let heading = 0; (await page.getByTestId('score').innerText()) === '0'; heading += 0.1) {
    if (await getReplayButton(page).isVisible()) {
      await page.mouse.up();
      await getReplayButton(page).click();
    }
    await steer(page, heading);
  }
}

/** Releases the joystick and waits: a snake then runs into the wall, and a cell is hunted. Returns the score's text. */
export async function waitForGameOver(page: Page): Promise<string> {
  await page.mouse.up();
  return page.getByTestId('final-score').innerText({ timeout: 90_000 });
}
