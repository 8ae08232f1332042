import { test as baseTest, expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { launchApp } from './app';
import type { AppOptions } from './app';
import { DevServer } from './DevServer';
import type { Member, ServerOptions } from './DevServer';

export { expect };

interface TestFixtures {
  /**
   * Set with `test.use` to give each test an empty server of its own. Otherwise the tests of a worker
   * share one server, and must not depend on its being empty or advance its clock.
   */
  freshServer: boolean | ServerOptions;
  server: DevServer;
  /** Opens the app on a new phone, signed in as `member`, or signed out for null. */
  openApp: (member: Member | null, options?: AppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  sharedServer: { current?: DevServer };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  freshServer: [false, { option: true }],

  sharedServer: [
    async ({}, provide) => {
      const sharedServer: WorkerFixtures['sharedServer'] = {};
      await provide(sharedServer);
      await sharedServer.current?.remove();
    },
    { scope: 'worker' },
  ],

  server: async ({ freshServer, sharedServer }, provide, testInfo) => {
    const server = freshServer
      ? await DevServer.create(freshServer === true ? {} : freshServer)
      : (sharedServer.current ??= await DevServer.create());
    await provide(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.log.split('\n').slice(-20).join('\n') });
    }
    if (freshServer) {
      await server.remove();
    }
  },

  openApp: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (member, options = {}) => {
      const page = await launchApp(browser, server.url, member, options, (error) => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
