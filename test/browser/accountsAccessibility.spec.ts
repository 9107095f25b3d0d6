import { followTeam } from "../support/accounts";
import { buildSnapshot, postGames } from "../support/games";
import { expectNoSeriousViolations } from "./accessibility";
import { getCodeInput, storeBrowserSession, submitEmail } from "./accounts";
import { expect, getBrowserToday, test } from "./fixtures";

const LOADED_TEXTS_BY_PATH = {
  following: "UC Davis",
  "following/teams": "Clemson",
  settings: "Sign out",
  feedback: "What should we know?",
  privacy: "Crash reports",
};

for (const theme of ["light", "dark", "cream"]) {
  test(`the account screens have no serious accessibility violation in ${theme}`, async ({
    page,
    server,
  }) => {
    const { token } = await storeBrowserSession(page, server, "fan@example.com", { theme });
    await postGames(server, [buildSnapshot({ date: getBrowserToday(), homeRuns: 2, awayRuns: 1 })]);
    await followTeam(server, token, "baseball-texas");
    for (const [path, loadedText] of Object.entries(LOADED_TEXTS_BY_PATH)) {
      await page.goto(path);
      await expect(page.getByText(loadedText).filter({ visible: true })).toBeVisible();
      await expectNoSeriousViolations(page);
    }
  });
}

test("the code boxes have no serious accessibility violation", async ({ page }) => {
  await page.goto("sign-in");
  await submitEmail(page, "fan@example.com");
  await expect(getCodeInput(page)).toBeVisible();
  await expectNoSeriousViolations(page);
});
