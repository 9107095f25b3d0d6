import { seedSampleWorld } from "../../dev/server/sample/seedSampleWorld";
import { expectNoSeriousViolations } from "./accessibility";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

test.beforeEach(({ server }) =>
  seedSampleWorld(server.context, { timeZone: "America/Chicago", conferenceNames: ["SEC", "ACC"] }),
);

for (const theme of ["light", "dark", "cream"]) {
  test(`the season screens have no serious accessibility violation in ${theme}`, async ({
    page,
    server,
  }) => {
    test.slow();
    await storeBrowserSession(page, server, "fan@example.com", { theme });
    const { roster, schedule } = await server.getJson("/teams/baseball-lsu");
    const loadedTextByPath = {
      rankings: "Sample Media Poll",
      "rankings?system=power": "Chalkline Power Index",
      "teams/baseball-lsu?tab=roster": "Pitchers",
      "teams/baseball-lsu?tab=rankings": "Week ending",
      "teams/baseball-lsu?tab=results": "Runs for",
      [`players/${roster.find(({ verified }) => verified).id}`]: "Game log",
      [`games/${schedule.at(-1).id}`]: "Chance of winning",
      search: "Top baseball teams",
      standings: "Tap a team",
    };

    for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(page.getByText(loadedText)).toBeVisible();
        await expectNoSeriousViolations(page);
      });
    }

    await page.getByRole("button", { name: /^LSU, conference/ }).click();
    await expect(
      page
        .getByRole("dialog")
        .getByText(/^[WL] \d/)
        .first(),
    ).toBeInViewport();
    await expectNoSeriousViolations(page);
  });
}
