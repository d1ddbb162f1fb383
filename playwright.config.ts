import { defineConfig } from "@playwright/test";

import { APP_URL } from "./dev/addresses";
import { getChromiumOptions } from "./dev/server/chromium";

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: getChromiumOptions([
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    ]),
  },
  webServer: {
    command: "npm run dev -- --production",
    url: APP_URL,
    env: { CI: "true", EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: true,
    timeout: 480_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
});
