import { expect, test } from "@playwright/test";

import { startDevCommand } from "../support/devCommand";
import { getCodeInput, submitEmail } from "./accounts";
import { getGameCard } from "./scores";

/** Covers the first seed, or Metro's first bundle, on a slow machine. */
const TIMEOUT_MS = 480_000;

// The tests share one run of the command, which the last of them stops.
test.describe.configure({ mode: "serial", timeout: TIMEOUT_MS });
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

let command;
test.beforeAll(async () => {
  test.setTimeout(TIMEOUT_MS);
  command = await startDevCommand(["--small"]);
});
test.afterAll(() => command?.stop());

test("npm run dev opens on live sample games", async ({ page }) => {
  await page.goto(command.appUrl);
  await expect(page.getByText(/^Sample data/)).toBeVisible();
  await expect(getGameCard(page, /(Top|Bot) \d/).first()).toBeVisible({ timeout: TIMEOUT_MS });
});

test("npm run dev signs the sample fan in with the code from its inbox", async ({
  page,
  context,
}) => {
  const inbox = await context.newPage();
  await inbox.goto(command.inboxUrl);
  await page.goto(`${command.appUrl}sign-in`);
  await page.getByRole("textbox", { name: "Email" }).waitFor({ timeout: TIMEOUT_MS });

  await submitEmail(page, "fan@example.com");
  await getCodeInput(page).fill(await inbox.getByRole("code").innerText());

  await page.getByRole("tab", { name: "Following" }).click();
  await expect(page.getByRole("button", { name: "Unfollow LSU" }).first()).toBeVisible();
});

test("npm run dev closes every port when it is interrupted", async () => {
  expect(await command.stop()).toBe(0);
  for (const url of [command.appUrl, command.apiUrl, command.inboxUrl]) {
    await expect(fetch(url)).rejects.toThrow();
  }
});
