import { beforeAll, expect, test } from "vitest";

import { UNPLAYED } from "../../../test/support/reportedGames";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { storePublishedRecords } from "../../ingest/publishedRecords/publishedRecords";
import { runTransaction } from "../../platform/database/transaction";

const TEXAS_RECORD = {
  teamId: "baseball-texas",
  rpiRank: 1,
  divisionOne: { wins: 1, losses: 0 },
  nonDivisionOne: { wins: 1, losses: 0 },
  road: null,
  neutral: null,
  home: null,
};

let server;
let unplayedGameId;
beforeAll(async () => {
  server = await startTestServer();
  await runTransaction(server.context, (transaction) =>
    storePublishedRecords(transaction, {
      sport: "baseball",
      season: 2025,
      throughDate: "2025-03-02",
      records: [TEXAS_RECORD],
    }),
  );
  [{ gameId: unplayedGameId }] = await postFinals(
    server,
    UNPLAYED,
    { away: "Rust College" },
    { date: "2025-03-08" },
  );
  return server.stop;
});

test("a team's record is the NCAA's plus its later finals", async () => {
  expect((await server.getJson("/teams/baseball-texas")).team.record.wins).toBe(3);
});

test("a later game starts from the NCAA's record", async () => {
  const { results } = await server.getJson("/teams/baseball-texas");
  expect(results[0].pregame.homeRecord).toEqual([2, 0, 0]);
});

test("the team page has the difference", async () => {
  expect((await server.getJson("/teams/baseball-texas")).recordDifference).toMatchObject({
    throughDate: "2025-03-02",
    official: { wins: 2 },
    counted: { wins: 1 },
  });
});

test("the data check names the game that is stuck as unplayed", async () => {
  const { token } = await server.createSession("admin@example.com", "admin");
  const { body } = await server.request("GET", "/admin/data-check?sport=baseball", { token });
  expect(body.teams).toMatchObject([
    { teamId: "baseball-texas", likelyGames: [{ reason: "unplayed", gameId: unplayedGameId }] },
  ]);
});
