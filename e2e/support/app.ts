import type { Browser, Page } from '@playwright/test';

import type { PreviewLaunchOptions } from '../../dev/fakes/previewDevice';
import { PHONE_METRICS } from '../../dev/phoneMetrics';
import type { Member } from './DevServer';

export const PHONE_VIEWPORT = { width: PHONE_METRICS.frame.width, height: PHONE_METRICS.frame.height };

export interface AppOptions extends PreviewLaunchOptions {
  /** The link path to open at launch, such as `news/42`. */
  path?: string;
  language?: 'ar' | 'en';
  timeZone?: string;
}

function getStoredItems(member: Member | null, language: string): Record<string, string> {
  return {
    'ezwa.settings': JSON.stringify({ state: { language }, version: 0 }),
    ...(member && { 'keychain:token': member.token, 'storage:session.user': JSON.stringify(member.user) }),
  };
}

/** Runs in the page. A link or a notification launches the app once; a reload is a normal launch. */
function setLaunchOptions(options: PreviewLaunchOptions): void {
  const { initialUrl, pushPayload, ...deviceOptions } = options;
  globalThis.ezwaLaunchOptions = sessionStorage.getItem('hasLaunched') ? deviceOptions : options;
  sessionStorage.setItem('hasLaunched', 'true');
}

/** Opens the preview in a new browser context, which stands for one phone. */
export async function launchApp(
  browser: Browser,
  serverUrl: string,
  member: Member | null,
  { path, language = 'ar', timeZone = 'Asia/Riyadh', ...launchOptions }: AppOptions,
  onPageError: (error: Error) => void,
): Promise<Page> {
  const origin = process.env.PREVIEW_ORIGIN as string;
  const localStorage = Object.entries(getStoredItems(member, language)).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    timezoneId: timeZone,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  const page = await context.newPage();
  page.on('pageerror', onPageError);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_METRICS.insets });
  await page.addInitScript(setLaunchOptions, {
    ...(path && { initialUrl: `ezwa://${path}` }),
    ...launchOptions,
  });
  await page.goto(`${origin}/dev/index.html?server=${serverUrl}`);
  return page;
}

/** Opens a link path in the running app, as a tap on a shared link does. */
export async function openLink(page: Page, path: string): Promise<void> {
  await page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' });
  await page.evaluate((url) => globalThis.ezwaDevice.links.emitUrl(url), `ezwa://${path}`);
}

/** Switches airplane mode. The app closes its socket when it goes offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}

/** Resolves when the persisted query cache contains `text`; it is written at most once a second. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith('.queries') && value.includes(expectedText),
      ),
    text,
  );
}

/** Cold-starts the app in airplane mode. Its own files still load, as they do from a phone's disk. */
export async function restartOffline(page: Page): Promise<void> {
  await page.route(`${process.env.PREVIEW_ORIGIN}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium resets navigator.onLine when a route fulfils the navigation, although requests still fail.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await setOffline(page, true);
  await page.reload();
}
