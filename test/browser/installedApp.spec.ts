import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";

import { once } from "es-toolkit";

import { buildSnapshot, postGames } from "../support/games";
import { startTestServer } from "../support/testServer";
import { test as baseTest, expect, getBrowserToday, WEB_APP_DIRECTORY } from "./fixtures";

const MOBILE_DIRECTORY = resolve(import.meta.dirname, "../../mobile");

/** Serves a copy of the web build, so that a test can deploy a release over it. */
const test = baseTest.extend({
  serviceWorkers: "allow",
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const webAppDirectory = await mkdtemp(join(tmpdir(), "chalkline-web-"));
    await cp(WEB_APP_DIRECTORY, webAppDirectory, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    const server = await startTestServer({ webAppDirectory });
    const stop = once(server.stop);
    await use({ ...server, stop });
    await stop();
    await rm(webAppDirectory, { recursive: true });
  },
});

async function installApp(page, path) {
  await page.goto(path);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

const getNextReleaseScript = (page) => page.locator("script[src*=next-release]");

/** Renames the entry script, as a new build would, and waits until `page` has downloaded it. */
async function deployRelease(page, { context: { webAppDirectory } }) {
  const indexPath = join(webAppDirectory, "index.html");
  const html = await readFile(indexPath, "utf8");
  const [entryPath] = /_expo\/[^"]*\/index-\w+\.js/.exec(html);
  const nextPath = entryPath.replace("index-", "next-release-");
  await rename(join(webAppDirectory, entryPath), join(webAppDirectory, nextPath));
  await writeFile(indexPath, html.replaceAll(entryPath, nextPath));
  const buildScript = join(MOBILE_DIRECTORY, "scripts/buildServiceWorker.js");
  await promisify(execFile)(process.execPath, [buildScript, webAppDirectory]);

  const detection = page.waitForResponse(
    async (response) =>
      response.url().endsWith("/app/") &&
      // A reload, which follows detection, discards the body.
      (await response.text().catch(() => nextPath)).includes(nextPath),
  );
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await detection;
}

test("the browser accepts the manifest and finds its icons", async ({ page, context }) => {
  await page.goto("");
  const { errors, data } = await (await context.newCDPSession(page)).send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe("standalone");
  for (const { src } of icons) {
    expect((await page.request.get(src)).headers()["content-type"]).toBe("image/png");
  }
});

test("any address loads without the server", async ({ page, server }) => {
  await postGames(server, [buildSnapshot({ date: getBrowserToday(), homeRuns: 2, awayRuns: 1 })]);
  await installApp(page, "");
  await page.waitForFunction(() => localStorage.getItem("persist:cache")?.includes("homeRuns"));
  await server.stop();

  for (const path of ["/app/", "/app", "/"]) {
    await page.goto(path);
    await expect(page.getByRole("link", { name: "UC Davis 1, Texas 2" })).toBeVisible();
  }
  await page.goto("settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("an idle page reloads into a new release", async ({ page, server }) => {
  await installApp(page, "more");
  await deployRelease(page, server);
  await expect(getNextReleaseScript(page)).toBeAttached();
  await expect(page).toHaveURL(/more$/);
});

test("a new release waits until no field holds typed text", async ({ page, server }) => {
  await page.clock.install();
  await installApp(page, "search");
  const field = page.locator("input");
  await field.fill("Vander");

  await deployRelease(page, server);
  await page.clock.runFor("01:00");
  await expect(field).toHaveValue("Vander");
  await expect(getNextReleaseScript(page)).not.toBeAttached();

  await field.clear();
  await page.clock.fastForward("01:00");
  await expect(getNextReleaseScript(page)).toBeAttached();
});
