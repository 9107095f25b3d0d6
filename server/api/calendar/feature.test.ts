import ICAL from "ical.js";
import { afterAll, expect, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { createTestClock, startTestServer } from "../../../test/support/testServer";

const clock = createTestClock();
const server = await startTestServer({ clock });
afterAll(server.stop);

const START_TIME = "2025-03-01T19:00:00Z";

async function postGame(overrides) {
  clock.advance(2000);
  const snapshot = { status: "scheduled", updatedAt: clock.now().toISOString(), ...overrides };
  const [{ gameId }] = await postGames(server, [buildSnapshot(snapshot)]);
  return gameId;
}

/** Resolves to each event's property values, by name. */
async function readEvents(slug) {
  const { body } = await server.request("GET", `/teams/baseball-${slug}/calendar.ics`);
  return new ICAL.Component(ICAL.parse(body))
    .getAllSubcomponents("vevent")
    .map((event) =>
      Object.fromEntries(event.toJSON()[1].map(([name, , , value]) => [name, value])),
    );
}

test("a scheduled game is a timed event that links to the game", async () => {
  const gameId = await postGame({ home: "texas", away: "rice", startTime: START_TIME });
  expect(await readEvents("rice")).toMatchObject([
    {
      summary: "Rice at Texas",
      dtstart: START_TIME,
      dtend: "2025-03-01T22:00:00Z",
      url: `${server.url}/app/games/${gameId}`,
    },
  ]);
});

test("a game without a start time is an all-day event", async () => {
  await postGame({ home: "duke", away: "elon" });
  expect(await readEvents("duke")).toMatchObject([
    { summary: "Duke vs Elon (time TBA)", dtstart: "2025-03-01", dtend: "2025-03-02" },
  ]);
});

test("a rescheduled game keeps its UID and gets a higher sequence", async () => {
  const game = { sourceId: "moved", home: "lsu", away: "tulane" };
  await postGame(game);
  const [original] = await readEvents("lsu");
  await postGame({ ...game, date: "2025-03-02", startTime: "2025-03-02T18:00:00Z" });
  const events = await readEvents("lsu");
  expect(events).toMatchObject([{ uid: original.uid, dtstart: "2025-03-02T18:00:00Z" }]);
  expect(events[0].sequence).toBeGreaterThan(original.sequence);
});

test.each([
  ["auburn", { status: "postponed" }, "Postponed: Auburn vs UC Davis", "TENTATIVE"],
  ["baylor", { status: "cancelled" }, "Cancelled: Baylor vs UC Davis", "CANCELLED"],
  ["iowa", { status: "final", homeRuns: 2, awayRuns: 5 }, "Iowa vs UC Davis: L 2–5", "CONFIRMED"],
  ["utah", { status: "live", homeRuns: 2, awayRuns: 1 }, "Utah vs UC Davis", "CONFIRMED"],
])("the event of %s follows the update %o", async (home, update, summary, status) => {
  await postGame({ home, startTime: START_TIME });
  await readEvents(home);
  await postGame({ home, ...update });
  expect(await readEvents(home)).toMatchObject([{ summary, status }]);
});

test("the games of a doubleheader are numbered", async () => {
  for (const gameNumber of [1, 2]) await postGame({ home: "yale", away: "brown", gameNumber });
  expect((await readEvents("yale")).map((event) => event.summary)).toEqual([
    "Yale vs Brown, Game 1 (time TBA)",
    "Yale vs Brown, Game 2 (time TBA)",
  ]);
});

test("the season is the team's latest with games, even without a result", async () => {
  await postGame({ home: "oregon", away: "stanford", status: "final", homeRuns: 1, awayRuns: 0 });
  await postGame({ home: "oregon", away: "gonzaga", date: "2026-02-20" });
  expect(await readEvents("oregon")).toMatchObject([{ dtstart: "2026-02-20" }]);
  expect(await readEvents("stanford")).toMatchObject([{ dtstart: "2025-03-01" }]);
});

test("a source's punctuation is preserved", async () => {
  await postGame({ home: "kansas", away: "xavier", network: "A;B, C\\D" });
  expect((await readEvents("kansas"))[0].description).toContain("On A;B, C\\D");
});

test("a team without games has an empty calendar", async () => {
  expect(await readEvents("harvard")).toEqual([]);
});

test("an unchanged calendar responds with 304", async () => {
  await postGame({ home: "navy", away: "lehigh" });
  await server.context.runPendingJobs();
  const path = "/teams/baseball-navy/calendar.ics";
  const headers = { "if-none-match": (await server.request("GET", path)).headers.get("etag") };
  expect((await server.request("GET", path, { headers })).status).toBe(304);
});

test("an unknown team responds with 404", async () => {
  expect((await server.request("GET", "/teams/baseball-nowhere/calendar.ics")).status).toBe(404);
});
