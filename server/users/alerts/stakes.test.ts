import { beforeAll, expect, test } from "vitest";

import { createFollower, getAlertState } from "../../../test/support/alerts";
import { buildField, buildOpenerSnapshot, putField } from "../../../test/support/bracket";
import { postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";

const TODAY = new Date().toISOString().slice(0, 10);
let server;
let follower;

beforeAll(async () => {
  server = await startTestServer();
  const follows = [{ targetType: "team", targetId: "baseball-louisville" }];
  follower = await createFollower(server, "fan@example.com", {
    follows,
    kinds: ["gameStart", "final"],
  });
  await putField(server, buildField(TODAY));
  await postOpener(1);
  await postOpener(2, { status: "scheduled", homeRuns: null, awayRuns: null });
  await server.context.runPendingJobs();
  await postOpener(2, { status: "live", homeRuns: 0, awayRuns: 0 });
  await postOpener(2);
  return server.stop;
});

function postOpener(slot, overrides) {
  return postGames(server, [
    buildOpenerSnapshot(slot, TODAY, { stage: "world_series", ...overrides }),
  ]);
}

async function findMessageBody(kind) {
  const { messages } = await getAlertState(server, follower);
  return messages.find((message) => message.kind === kind)?.body;
}

test.each([
  ["gameStart", "Winner plays Coastal Carolina · The game is underway."],
  ["final", "Oregon State advances to face Coastal Carolina"],
])("a %s alert says what is at stake", async (kind, expectedText) => {
  await expect
    .poll(() => findMessageBody(kind), { timeout: 20_000 })
    .toBe(`Baseball · Men’s College World Series · ${expectedText}`);
});
