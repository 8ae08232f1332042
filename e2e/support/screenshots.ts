import { test } from '@playwright/test';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { PHONE_VIEWPORT } from './app';
import { SCREENSHOT_DIRECTORY } from './paths';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const MAX_SETTLE_ATTEMPT_COUNT = 6;

/** Runs in the page. Browsers have no system font scale, so this applies one, with each text's own cap. */
function scaleText(scale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) as string;
    // react-native-web drops maxFontSizeMultiplier, so it is read from the nearest component that has it.
    let fiber = Reflect.get(element, fiberKey);
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
      fiber = fiber.return;
    }
    if (fiber && !getComputedStyle(element).fontFamily.includes('Icons')) {
      const baseSizes =
        (element.dataset.baseSizes ??= `${element.style.fontSize} ${element.style.lineHeight}`);
      const [fontSize, lineHeight] = baseSizes.split(' ').map(parseFloat);
      const factor = Math.min(scale, fiber.memoizedProps.maxFontSizeMultiplier);
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * factor}px` : '';
    }
  }
}

/** Saves build/screenshots/<spec name>/<name>.png once transitions have ended. */
export async function capture(page: Page, name: string): Promise<void> {
  const featureName = path.basename(test.info().file, '.spec.ts');
  const screenshotPath = path.join(SCREENSHOT_DIRECTORY, featureName, `${name}.png`);
  let previousImage: Buffer | undefined;
  // A screen with video or a looping animation never settles, so the attempts are bounded.
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path: screenshotPath });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function setLanguage(page: Page, language: 'ar' | 'en'): Promise<void> {
  await page.evaluate((value) => globalThis.ezwaSettings.getState().setLanguage(value), language);
}

/** Captures the current screen as it is, then dark, at 320 dp, with 200% text, and in English. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await capture(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await capture(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await capture(page, `${name}.320dp`);
  await page.setViewportSize(PHONE_VIEWPORT);

  await page.evaluate(scaleText, 2);
  await capture(page, `${name}.large-text`);
  await page.evaluate(scaleText, 1);

  await setLanguage(page, 'en');
  await capture(page, `${name}.english`);
  await setLanguage(page, 'ar');
}
