import { expect, test as base } from '@playwright/test';

import { resetDatabase } from './database';

/** Each test starts with no site, gauge, alert or user, and fails on an uncaught page error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    resetDatabase();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provide(page);

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
