import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { addDays } from "@chalkline/core/format/dates";
import { MINUTE_MS } from "@chalkline/core/format/durations";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import { createTeamSender } from "../../../../test/support/feedKeys";
import { buildSnapshot, postGames, postStatcrewFile } from "../../../../test/support/games";
import { buildStatcrewFile } from "../../../../test/support/statcrewFiles";

const FINAL = { status: "final", homeRuns: 2, awayRuns: 1 };
const FINAL_STATUS = 'complete="Y"';

const feed = useFeedFixture();

test.each([
  ["pregame", { innings: [], status: 'complete="N"' }],
  ["live", {}],
  ["final", { status: FINAL_STATUS }],
])("a %s file dated 2052 does not change the default season", async (_case, fields) => {
  await feed.postGame(FINAL);
  await postStatcrewFile(feed.server, buildStatcrewFile({ date: "3/1/2052", ...fields }));
  await feed.server.context.runPendingJobs();
  expect((await feed.server.getJson("/teams?sport=baseball")).season).toBe(2025);
});

test("a team's key cannot schedule a game for 2052", async () => {
  const rice = await createTeamSender(feed.server, "rice");
  const [result] = await rice.postGames([{ date: "2052-03-01", status: "scheduled" }]);
  expect(result.reason).toBe("The date 2052-03-01 is more than a year ahead.");
});

test("of finals spread over 4,000 weeks of one season, only that year's are stored", async () => {
  const dates = range(0, 4000, 4).map((weekIndex) => addDays("1950-01-01", 7 * weekIndex));
  const finals = dates.map((date) => buildSnapshot({ ...FINAL, date, season: 2020 }));
  const results = await postGames(feed.server, finals);
  expect(dates.filter((_date, index) => results[index].outcome === "applied")).toEqual(
    dates.filter((date) => date >= "2019-07-01" && date < "2020-07-01"),
  );
});

describe("after a file from a press box whose clock ran nine minutes fast", () => {
  const buildFile = (leadMs, fields) =>
    buildStatcrewFile({
      awayName: `Visitor of ${feed.date}`,
      root: `lastmodified="${Math.ceil((Date.now() + leadMs) / 1000)}"`,
      ...fields,
    });

  test("the correctly stamped final is applied", async () => {
    await postStatcrewFile(feed.server, buildFile(9 * MINUTE_MS));
    const { body } = await postStatcrewFile(feed.server, buildFile(0, { status: FINAL_STATUS }));
    expect(body.results).toMatchObject([{ outcome: "applied" }]);
  });

  test("an admin's upload of the final is applied", async () => {
    await postStatcrewFile(feed.server, buildFile(9 * MINUTE_MS));
    const { token } = await feed.server.createSession("admin@chalkline.test", "admin");
    const { body } = await feed.server.request("POST", "/admin/press-box-files?sport=baseball", {
      token,
      headers: { "content-type": "application/xml" },
      body: buildFile(0, { status: FINAL_STATUS }),
    });
    expect(body.results).toMatchObject([{ outcome: "applied" }]);
  });
});
