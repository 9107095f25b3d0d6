import { beforeAll, describe, expect, test } from "vitest";

import { buildBattingLine, buildPlay, useFeedFixture } from "../../../test/support/feedFixture";
import {
  buildDailyFinals,
  buildInventedRoster,
  createTeamSender,
} from "../../../test/support/feedKeys";

const FALSE_FINAL = {
  status: "final",
  homeRuns: 9,
  awayRuns: 0,
  box: [buildBattingLine("Junk Name")],
  plays: [buildPlay(1, { text: "Junk." })],
};

const feed = useFeedFixture();
let token;

beforeAll(async () => {
  ({ token } = await feed.server.createSession("admin@chalkline.test", "admin"));
});

const postAsAdmin = async (path) =>
  (await feed.server.request("POST", `/admin${path}`, { token })).body;
const voidKey = ({ keyId }) => postAsAdmin(`/feed-keys/${keyId}/void`);

async function getTeam(slug) {
  await feed.server.context.runPendingJobs();
  return feed.server.getJson(`/teams/baseball-${slug}?season=2025`);
}

/** Posts the fixture's game with a new key of its home team. */
async function postWithNewKey(fields, name = "first") {
  const sender = await createTeamSender(feed.server, "texas", `${name} ${feed.date}`);
  const [result] = await sender.postGames([{ date: feed.date, ...fields }]);
  return { ...sender, gameId: result.gameId };
}

describe("what only the key reported", () => {
  test("leaves the opponent's record", async () => {
    await feed.applyGame("import", { home: "lsu", status: "final", homeRuns: 2, awayRuns: 1 });
    const rice = await createTeamSender(feed.server, "rice");
    await rice.postGames(buildDailyFinals(4, () => ({ away: "lsu" })));
    expect(await voidKey(rice)).toEqual({ voidedGameCount: 4, keptGameCount: 0 });
    expect((await getTeam("lsu")).team.record).toMatchObject({ wins: 1, losses: 0 });
  });

  test("leaves the opponent's roster", async () => {
    const roster = buildInventedRoster("away", 30);
    const duke = await createTeamSender(feed.server, "duke");
    await duke.postGames(buildDailyFinals(2, () => ({ away: "elon", roster })));
    await feed.applyGame("import", { away: "elon", roster: [roster[0]] });
    await voidKey(duke);
    expect((await getTeam("elon")).roster).toMatchObject([{ name: roster[0].name }]);
  });

  test("can be restored, with the players in its box score", async () => {
    const yale = await createTeamSender(feed.server, "yale");
    const box = [buildBattingLine("Al Roe")];
    const [{ gameId }] = await yale.postGames(buildDailyFinals(2, () => ({ box })));
    await voidKey(yale);
    await postAsAdmin(`/games/${gameId}/restore`);
    expect((await getTeam("yale")).roster).toMatchObject([{ name: "Al Roe" }]);
  });

  test("is voided across several transactions", async () => {
    const navy = await createTeamSender(feed.server, "navy");
    const finals = buildDailyFinals(100, (index) => ({ away: `College ${index % 20}` }));
    await navy.postGames([...finals, { date: "2024-03-01" }]);
    expect((await voidKey(navy)).voidedGameCount).toBe(101);
  });

  test("does not include the games of another team's key with the same name", async () => {
    const iowa = await createTeamSender(feed.server, "iowa", "press box");
    const utah = await createTeamSender(feed.server, "utah", "press box");
    for (const sender of [iowa, utah]) await sender.postGames([{ date: "2024-04-01" }]);
    await voidKey(iowa);
    expect(await feed.listGames("2024-04-01")).toMatchObject([{ homeId: "baseball-utah" }]);
  });
});

describe("a game that another source also reported", () => {
  const trueFinal = {
    status: "final",
    homeRuns: 1,
    awayRuns: 2,
    box: [buildBattingLine("Sam Doe")],
    plays: [buildPlay(1)],
  };

  test("gets back the score, box score and plays that the key overwrote", async () => {
    await feed.applyGame("import", trueFinal);
    const sender = await postWithNewKey(FALSE_FINAL);
    expect(await voidKey(sender)).toEqual({ voidedGameCount: 0, keptGameCount: 1 });
    expect(await feed.getDetail(sender)).toMatchObject({
      game: { homeRuns: 1, awayRuns: 2 },
      box: [{ name: "Sam Doe" }],
      plays: [{ text: "Play 1." }],
    });
  });

  test("is scheduled again if the key made it final", async () => {
    await feed.applyGame("import", { status: "scheduled", away: "troy" });
    const sender = await postWithNewKey({ ...FALSE_FINAL, away: "troy" });
    await voidKey(sender);
    expect(await feed.getDetail(sender)).toMatchObject({ game: { status: "scheduled" }, box: [] });
    expect((await getTeam("troy")).team.record.losses).toBe(0);
  });

  test("follows the national feed, which the key had outranked", async () => {
    const sender = await postWithNewKey(FALSE_FINAL);
    await feed.applyGame("pulled", { homeRuns: 1, awayRuns: 1 });
    await voidKey(sender);
    await feed.applyGame("pulled", { homeRuns: 1, awayRuns: 1 });
    expect(await feed.getGame(sender)).toMatchObject({ status: "live", homeRuns: 1 });
  });

  test("keeps what another key sent later", async () => {
    const sender = await postWithNewKey(FALSE_FINAL);
    await postWithNewKey(trueFinal, "second");
    await voidKey(sender);
    expect(await feed.getGame(sender)).toMatchObject({ homeRuns: 1, awayRuns: 2 });
  });

  test("is voided with the last of its keys", async () => {
    const senders = [await postWithNewKey({}), await postWithNewKey({}, "second")];
    await voidKey(senders[0]);
    expect((await voidKey(senders[1])).voidedGameCount).toBe(1);
  });
});
