import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver } from "./appDriver";

/** Chromium's own report of a request that a test made fail. */
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend({
  /** Drives the app, and fails the test on any console error. */
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    // Against a running `npm run dev`, an edit must not hot-reload a page under test.
    await page.routeWebSocket(/./, () => undefined);

    await provideFixture(createAppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
