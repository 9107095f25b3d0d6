import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../support/testServer";
import { RELEASED_DATA, restoreReleasedDatabase } from "./releasedDatabase";

test("a server ranks the lines that release 1.0.1 stored, without a new update", async () => {
  const database = await restoreReleasedDatabase();
  const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop().finally(database.drop));
  const getLeader = async () =>
    (await server.getJson("/leaders?sport=baseball&season=2025&stat=batting.H")).leaders[0];
  await expect
    .poll(getLeader, { timeout: 30_000 })
    .toMatchObject({ playerId: RELEASED_DATA.verifiedPlayerId, value: 4 });
});
