import { expect } from "vitest";

import { runPullCommand } from "../../../../test/support/adminCommand";
import { FINAL_ROW, getScoreboardPath, test } from "../../../../test/support/nationalFeed";

test("the pull command reports a failed read and stores the rest", async ({ source, feed }) => {
  feed.setScoreboard([FINAL_ROW]);
  source.setReply(getScoreboardPath("2026-03-01"), "Error fetching data", 502);
  const server = await feed.startServer({ NCAA_API_URL: "" });

  expect(await runPullCommand(server.databaseUrl, source)).toEqual({
    exitCode: 1,
    stdout: expect.stringContaining("Scoreboards: 150 of 150"),
    stderr: expect.stringMatching(/scoreboard of 2026-03-01.*502\nProblems: 1\./),
  });
  expect(await feed.listGames()).toMatchObject([{ status: "final" }]);
});

test("the pull command names the missing NCAA_API_URL", async () => {
  expect(await runPullCommand("", { url: "" })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Invalid settings. NCAA_API_URL: .*\n$/),
  });
});
