import {test as baseTest, expect} from '@playwright/test';

export {expect};

export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  page: async ({page}, runTest, {project}) => {
    if (project.name === 'large-text') {
      await page.addInitScript(() => sessionStorage.setItem('fontScale', '2'));
    }
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
