import { beforeEach, describe, expect, test } from "vitest";

import { teamDetailSchema } from "@chalkline/core/schemas/teams";

import { importContents } from "../../../test/support/imports";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

const SCHEDULED = { status: "scheduled", date: "2025-04-01", homeRuns: null, awayRuns: null };

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

async function getTeamPage(slug, query = "") {
  return teamDetailSchema.parse(await server.getJson(`/teams/baseball-${slug}${query}`));
}

describe("team page", () => {
  test("results are the last 10 finals, newest first", async () => {
    const dates = Array.from({ length: 12 }, (_, index) => `2025-03-${10 + index}`);
    await postFinals(server, ...dates.map((date) => ({ date })), SCHEDULED);
    const { results } = await getTeamPage("texas");
    expect(results.map(({ date }) => date)).toEqual(dates.slice(2).reverse());
  });

  test("the roster marks a shortstop who has pitched", async () => {
    const stats = { IP: "1.0", H: 0, ER: 0, BB: 0, SO: 2 };
    const box = [{ side: "home", type: "pitch", name: "Sam Doe", position: "SS", stats }];
    await postFinals(server, { box });
    expect((await getTeamPage("texas")).roster).toMatchObject([
      { hasPitched: true, hasBatted: false },
    ]);
  });

  test("the conference position counts games back", async () => {
    await postFinals(server, { away: "lsu", conferenceGame: true });
    expect((await getTeamPage("lsu")).conferencePosition).toMatchObject({ gamesBack: 1 });
  });

  test("the season defaults to the latest with a result", async () => {
    await postFinals(server, { date: "2023-03-01" }, { date: "2024-03-01" });
    expect(await getTeamPage("texas")).toMatchObject({
      season: 2024,
      seasons: [2024, 2023],
      schedule: [{ date: "2024-03-01" }],
    });
  });

  test("without games, the season defaults to the latest with a roster", async () => {
    await importContents(server, { "rosters.csv": "team,name\ntexas,Sam Doe" });
    expect((await getTeamPage("texas")).roster).toMatchObject([{ name: "Sam Doe" }]);
  });

  test("ranking history joins both systems by week, with a gap when unranked", async () => {
    await postFinals(server, {});
    await importContents(server, {
      "polls.csv": "poll,date,rank,team\nMedia,2025-02-17,1,lsu\nMedia,2025-02-24,7,texas",
    });
    expect((await getTeamPage("texas")).rankingHistory).toMatchObject([
      { date: "2025-02-23", pollRank: null, powerRank: null },
      { date: "2025-03-02", pollRank: 7, powerRank: 1 },
    ]);
  });

  test("an opponent that is in no list is on the schedule, in the record and unrated", async () => {
    await postFinals(server, { away: "Rust College" });
    expect(await getTeamPage("texas")).toMatchObject({
      team: { record: { wins: 1 } },
      schedule: [{ awayId: "baseball-rust-college" }],
      rankingHistory: [{ rating: 1500 }],
    });
  });

  test('two teams abbreviated "WSU" keep their own records', async () => {
    await importContents(server, {
      "teams.csv":
        "slug,name,abbreviation\nwashington-st,Washington St.,WSU\nwichita-st,Wichita St.,WSU",
    });
    await postFinals(server, { home: "Wichita St.", away: "Washington St." });
    const { teams } = await server.getJson("/teams?sport=baseball");
    const records = Object.fromEntries(teams.map(({ id, record }) => [id, record]));
    expect(records).toMatchObject({
      "baseball-washington-st": { wins: 0, losses: 1 },
      "baseball-wichita-st": { wins: 1, losses: 0 },
    });
  });

  test("a team that changes conference keeps each season's own, carried forward", async () => {
    const seasons = [2022, 2023, 2024, 2025];
    await postFinals(
      server,
      ...seasons.map((season) => ({ date: `${season}-03-03`, away: "lsu" })),
    );
    await importContents(
      server,
      { "teams.csv": "slug,name,conference\ntexas,Texas,Big 12" },
      { season: 2023 },
    );
    const pages = await Promise.all(
      seasons.map((season) => getTeamPage("texas", `?season=${season}`)),
    );
    expect(pages.map(({ standing }) => [standing.conferenceId, standing.confWins])).toEqual([
      ["baseball-sec", 1],
      ["baseball-big-12", 0],
      ["baseball-big-12", 0],
      ["baseball-sec", 1],
    ]);
  });

  test("a team that joins Division I stays unrated in its earlier seasons", async () => {
    await postFinals(server, { away: "Rust" });
    await importContents(
      server,
      { "teams.csv": "slug,name,conference\nrust,Rust,SWAC" },
      { season: 2026 },
    );
    expect((await getTeamPage("rust", "?season=2025")).team).toMatchObject({
      divisionOne: false,
      powerRank: null,
    });
  });

  test("an imported team with a blank conference is an independent of Division I", async () => {
    await importContents(server, { "teams.csv": "slug,name,conference\nrust,Rust," });
    expect((await getTeamPage("rust", "?season=2025")).team).toMatchObject({
      divisionOne: true,
      conferenceId: null,
    });
  });

  test("an unknown team is a 404", async () => {
    expect((await server.request("GET", "/teams/baseball-nobody")).status).toBe(404);
  });
});

describe("head-to-head", () => {
  test("lists every conference opponent, with the meetings so far", async () => {
    await postFinals(server, {}, { away: "alabama" }, { ...SCHEDULED, away: "alabama" });
    const { headToHead } = await server.getJson("/teams/baseball-texas/head-to-head");
    expect(headToHead).toHaveLength(15);
    expect(headToHead.slice(0, 2)).toMatchObject([
      {
        opponentId: "baseball-alabama",
        wins: 1,
        games: [{ status: "final" }, { status: "scheduled" }],
      },
      { opponentId: "baseball-arkansas", wins: 0, losses: 0, games: [] },
    ]);
  });

  test("is empty for an independent", async () => {
    const { headToHead } = await server.getJson(
      "/teams/baseball-oregon-st/head-to-head?season=2025",
    );
    expect(headToHead).toEqual([]);
  });
});
