import { beforeAll, expect, test } from "vitest";

import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

const UNPLAYED = { status: "scheduled", homeRuns: null, awayRuns: null };
const APRIL_OPENER = { sourceId: "april", home: "lsu", away: "rice", date: "2025-04-04" };

let server;
beforeAll(async () => {
  server = await startTestServer();
  await postFinals(
    server,
    { home: "texas", away: "lsu", date: "2025-03-22" },
    { home: "texas", away: "lsu", date: "2025-03-23" },
    { home: "texas", away: "lsu", date: "2025-03-24" },
    { home: "auburn", away: "troy", date: "2025-03-18" },
    { home: "duke", away: "clemson", date: "2025-03-21" },
    { home: "duke", away: "clemson", date: "2025-03-22" },
    { ...APRIL_OPENER, ...UNPLAYED },
    { home: "lsu", away: "rice", date: "2025-04-05", ...UNPLAYED },
  );
  return server.stop;
});

function getWeek(date, conferenceId = "baseball-sec") {
  return server.getJson(
    `/standings/series?sport=baseball&conferenceId=${conferenceId}&date=${date}`,
  );
}

test("a week has only its members' series, through Monday", async () => {
  const { games } = await getWeek("2025-03-24");
  expect(games.map(({ date }) => date)).toEqual(["2025-03-22", "2025-03-23", "2025-03-24"]);
});

test.each([
  ["a week without series gives the next", "2025-03-26"],
  ["a date after the season gives the last", "2025-08-01"],
])("%s", async (_title, date) => {
  expect(await getWeek(date)).toMatchObject({ weekStart: "2025-04-01", games: { length: 2 } });
});

test("an unknown conference has no games", async () => {
  expect((await getWeek("2025-03-22", "independents")).games).toEqual([]);
});

test("a cached week follows a live score", async () => {
  await getWeek("2025-04-04");
  await postFinals(server, { ...APRIL_OPENER, status: "live", homeRuns: 3 });
  expect((await getWeek("2025-04-04")).games[0]).toMatchObject({ status: "live", homeRuns: 3 });
});
