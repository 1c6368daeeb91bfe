import {test as baseTest, expect} from '@playwright/test';

export {expect};

export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  page: async ({page}, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
