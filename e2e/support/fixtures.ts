import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';

/** Provides `app`, and fails a test during which the page logged a warning or an error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await provideFixture(new AppPage(page));
    // Chromium logs every non-2xx response, including those that the app handles.
    expect(
      messages.filter(
        (text) => !/Injected fault|user_version 9999|Failed to load resource/.test(text),
      ),
    ).toEqual([]);
  },
});

export { expect };
