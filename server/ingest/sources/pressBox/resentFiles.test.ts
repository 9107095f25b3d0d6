import { readFile } from "node:fs/promises";

import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import { postStatcrewFile } from "../../../../test/support/games";
import { getSharedPath, hasSharedFiles } from "../../../../test/support/sharedFiles";
import { buildStatcrewFile } from "../../../../test/support/statcrewFiles";

const feed = useFeedFixture();
const FINAL = {
  status: 'complete="Y"',
  awayScores: [0, 0, 1, 0, 0],
  homeScores: [2, 0, 0, 1, "X"],
};

/** Each test has an opponent of its own, because a file is recognized on any date. */
const getOpponentName = () => `Club ${feed.date}`;

async function postFile(options) {
  const xml = buildStatcrewFile({ date: feed.date, awayName: getOpponentName(), ...options });
  return (await postStatcrewFile(feed.server, xml)).body.results[0];
}

function scheduleGame(date) {
  return feed.applyGame("import", { status: "scheduled", away: getOpponentName(), date });
}

describe("a final that is sent again", () => {
  test("with its date fixed moves", async () => {
    const { gameId } = await postFile({ ...FINAL, date: feed.addDays(1) });
    await postFile(FINAL);
    expect(await feed.listGames()).toMatchObject([{ id: gameId }]);
  });

  test("with its year fixed leaves no player on the other season's roster", async () => {
    await postFile({ ...FINAL, date: "3/1/2023" });
    await postFile(FINAL);
    expect((await feed.server.getJson("/teams/baseball-texas?season=2023")).roster).toEqual([]);
  });

  test("with its start time fixed is one game", async () => {
    await postFile({ ...FINAL, venue: 'start="1:00 PM"' });
    await postFile({ ...FINAL, venue: 'start="6:00 PM"' });
    expect(await feed.listGames()).toHaveLength(1);
  });

  test("with its date fixed becomes the game that was scheduled there", async () => {
    const scheduled = await scheduleGame(feed.date);
    await postFile({ ...FINAL, date: feed.addDays(1) });
    await postFile(FINAL);
    expect(await feed.listGames()).toMatchObject([{ id: scheduled.gameId, status: "final" }]);
    expect(await feed.listGames(feed.addDays(1))).toEqual([]);
  });
});

describe("two games stay two", () => {
  test("when their game numbers differ", async () => {
    await postFile({ ...FINAL, venue: 'dhgame="1"' });
    await postFile({ ...FINAL, venue: 'dhgame="2"' });
    expect(await feed.listGames()).toHaveLength(2);
  });

  test("when they have one score, reached in other innings", async () => {
    const first = await postFile({ ...FINAL, venue: 'gameid="live"' });
    const second = await postFile({
      ...FINAL,
      venue: 'gameid="live"',
      date: feed.addDays(1),
      homeScores: [3, 0, 0, 0, "X"],
    });
    expect(second.gameId).not.toBe(first.gameId);
  });

  test("when a scorer reuses the id of a pregame file for the next scheduled game", async () => {
    await scheduleGame(feed.date);
    const next = await scheduleGame(feed.addDays(1));
    await postFile({ venue: 'gameid="live"', innings: [], status: 'complete="N"' });
    expect((await postFile({ venue: 'gameid="live"', date: feed.addDays(1) })).gameId).toBe(
      next.gameId,
    );
  });

  test("when a suspended game resumes on the date of a scheduled one", async () => {
    const date = feed.addDays(1);
    const scheduled = await scheduleGame(date);
    const suspended = await postFile({ venue: 'gameid="7"' });
    await postFile({ ...FINAL, venue: 'gameid="7"', date });
    await postFile({ venue: 'gameid="8"', date });
    expect(await feed.getGame(suspended)).toMatchObject({ date, status: "final" });
    expect(await feed.getGame(scheduled)).toMatchObject({ status: "live" });
  });
});

test.each(["windows-1252", "UTF-16"])(
  "a file is read in its declared encoding, %s",
  async (encoding) => {
    const homePlayers = '<player name="Šime O’Neil" uni="3" gp="1" spot="1"/>';
    const xml = buildStatcrewFile({ date: feed.date, homePlayers }).replace("UTF-8", encoding);
    const { body } = await postStatcrewFile(feed.server, iconv.encode(xml, encoding));
    expect((await feed.getDetail(body.results[0])).box).toMatchObject([{ name: "Šime O’Neil" }]);
  },
);

describe.skipIf(!hasSharedFiles)("reported faults", () => {
  async function postCase(path) {
    const bytes = await readFile(getSharedPath("cases", path));
    return (await postStatcrewFile(feed.server, bytes, { sport: "softball" })).body.results[0];
  }

  test("a mistyped century is rejected, naming the date", async () => {
    expect((await postCase("mistyped-date/typo.xml")).reason).toContain("1926-03-01");
    expect((await postCase("mistyped-date/fixed.xml")).outcome).toBe("applied");
  });

  test("a suspended game that is dated again is one game", async () => {
    const friday = await postCase("suspended-redated/friday.xml");
    await postCase("suspended-redated/saturday.xml");
    expect(await feed.getGame(friday)).toMatchObject({ status: "final", homeRuns: 3, awayRuns: 1 });
  });

  test("a fall exhibition leaves the spring record and roster", async () => {
    await postCase("fall-exhibition/spring.xml");
    const { homeId } = await feed.getGame(await postCase("fall-exhibition/fall.xml"));
    await feed.server.context.runPendingJobs();
    const { standings } = await feed.server.getJson("/standings?sport=softball");
    expect(standings.find((row) => row.teamId === homeId)).toMatchObject({ wins: 1, losses: 0 });
    expect((await feed.server.getJson(`/teams/${homeId}`)).roster).toHaveLength(1);
  });

  test("a Windows-1252 file keeps its accents", async () => {
    const { box } = await feed.getDetail(await postCase("windows-1252.xml"));
    expect(box).toMatchObject([{ name: "Inés Muñoz" }]);
  });
});
