import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "./support/chromium";

/** Each worker has its own connection pools, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: "browser",
  globalSetup: ["./support/templateSetup.ts", "./support/responseSchemaSetup.ts"],
  outputDir: "results",
  reporter: "list",
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Chicago",
    locale: "en-US",
    // A service worker would hide requests from `page.route`, and precache in every test.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
