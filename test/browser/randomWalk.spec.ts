import { createRequire } from "node:module";

import { base, Faker } from "@faker-js/faker";
import { chunk } from "es-toolkit";

import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { createFeedKey } from "../../server/ingest/sources/feed/feedKeys";
import { postGames } from "../support/games";
import { storeBrowserSession } from "./accounts";
import { expect, getBrowserToday } from "./fixtures";
import { isolatedTest as test } from "./sampleWorld";
import { createWalker } from "./walk/createWalker";

// Playwright loads the app's modules as CommonJS.
const { STACK_SCREENS, TAB_SCREENS } = createRequire(import.meta.url)(
  "../../mobile/app/screenRegistry",
);

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEP_COUNT = Number(process.env.WALK_STEPS ?? 220);
const STEP_COUNT_PER_SCREEN = 5;
const STEPS_PER_FEED_POST = 15;
/** The route, and with it the duration, varies severalfold between runs. */
const WALK_TIMEOUT_MS = 1_200_000;
const EMAIL = "walker@example.com";
const FEED_TEAM_IDS = ["ucla", "oregon", "tcu", "baylor", "yale", "harvard", "iowa", "purdue"].map(
  (slug) => `baseball-${slug}`,
);

/** The paths of the registered screens that need no id. The others are reached from these. */
const SCREEN_PATHS = Object.values({ ...TAB_SCREENS, ...STACK_SCREENS })
  .map(({ path }) => path)
  .filter((path) => !path.includes(":"));

/** Advances each game at its own pace, so that they end at different steps. */
async function postFeedGames(server, stepIndex) {
  const snapshots = chunk(FEED_TEAM_IDS, 2).map(([away, home], index) =>
    simulateGame(
      { sport: "baseball", sourceId: `walk-${index}`, date: getBrowserToday(), away, home },
      { pitchCount: 20 + stepIndex * (index + 1) },
    ),
  );
  // An earlier step may have revoked the previous key.
  return postGames(server, snapshots, await createFeedKey(server.context, "walk"));
}

/** Collects console errors. The browser also logs each 4xx response, which bad input causes. */
function collectErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    const isRejectedRequest = /^Failed to load resource.* status of 4\d\d/.test(message.text());
    if (message.type() === "error" && !isRejectedRequest) errors.push(message.text());
  });
  return errors;
}

test.use({ hasTouch: true, contextOptions: { reducedMotion: "reduce" } });

test(`a random walk with seed ${SEED} causes no crash or console error`, async ({
  page,
  server,
}) => {
  test.setTimeout(WALK_TIMEOUT_MS);
  const errors = collectErrors(page);
  page.on("dialog", (dialog) => dialog.accept());
  // A listener keeps the system's file dialog from opening.
  page.on("filechooser", () => undefined);
  await page.clock.install();

  const random = new Faker({ locale: base, seed: SEED });
  const takeStep = createWalker({ page, server, email: EMAIL, teamIds: FEED_TEAM_IDS, random });
  const steps = [];

  async function walkFrom(path, stepCount) {
    // An earlier step may have signed out.
    await storeBrowserSession(page, server, EMAIL, { role: "admin" });
    await page.goto(path);
    await page.getByRole("button").first().waitFor();
    for (let index = 0; index < stepCount; index++) {
      if (steps.length % STEPS_PER_FEED_POST === 0) await postFeedGames(server, steps.length);
      await page.locator("[role=progressbar]:visible").first().waitFor({ state: "hidden" });
      steps.push({ path: new URL(page.url()).pathname, action: await takeStep() });
      if (await page.getByTestId("crash-screen").isVisible()) errors.push("The app crashed.");
      if (errors.length > 0) return;
    }
  }

  await walkFrom("", STEP_COUNT);
  for (const path of SCREEN_PATHS) {
    const isVisited = steps.some((step) => step.path === `/app/${path}`);
    if (!isVisited && errors.length === 0) await walkFrom(path, STEP_COUNT_PER_SCREEN);
  }

  const log = steps.map(({ path, action }, index) => `${index + 1}. ${path}: ${action}`);
  await test.info().attach("steps", { body: log.join("\n") });
  expect(errors, `errors after these steps:\n${log.slice(-20).join("\n")}`).toEqual([]);
});
