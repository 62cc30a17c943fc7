import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { assertQueryIndexed } from '../../../dev/backend/compositeIndexes';
import { resetServer } from '../../support/server';
import { signIn } from './actions';
import { parseQueryRequest } from './queryRequests';

interface Fixtures {
  /** Opens the app on a new device, signed in as `account` if one is given. */
  openApp: (account?, contextOptions?: BrowserContextOptions) => Promise<Page>;
  emptyServer: void;
}

export const test = baseTest.extend<Fixtures>({
  emptyServer: [
    async ({ browserName: _browserName }, runTest) => {
      await resetServer();
      await runTest();
    },
    { auto: true },
  ],

  async openApp({ browser }, runTest) {
    const contexts = [];
    const uncaughtErrors = [];
    const queries = [];
    await runTest(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      context.on('request', (request) => queries.push(...parseQueryRequest(request)));
      const page = await context.newPage();
      await page.goto('/');
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
    queries.forEach(assertQueryIndexed);
  },
});

export { expect };
