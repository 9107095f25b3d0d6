import { expect } from "vitest";

import { test } from "../../../../test/support/nationalFeed";
import { buildPollReply } from "../../../../test/support/ncaaApiReplies";

const POLL_PATH = "/rankings/softball/d1/espncom%2Fusa-softball";

async function listRanks(server) {
  const { rankings } = await server.getJson("/rankings?sport=softball&system=poll&season=2026");
  return rankings.map(({ rank, teamId }) => `${rank} ${teamId}`);
}

test("stores the media poll", async ({ source, feed }) => {
  source.setReply(POLL_PATH, buildPollReply(["Oklahoma State (20)", "Miami (OH)"]));
  const server = await feed.startServer();
  await feed
    .poll(() => listRanks(server))
    .toEqual(["1 softball-oklahoma-st", "2 softball-miami-oh"]);
});

test("reads the poll that the setting names", async ({ source, feed }) => {
  source.setReply("/rankings/softball/d1/coaches", buildPollReply(["LSU"]));
  const server = await feed.startServer({ NCAA_SOFTBALL_POLL: "coaches" });
  await feed.poll(() => listRanks(server)).toEqual(["1 softball-lsu"]);
});

test("skips and reports a team that it cannot identify", async ({ source, feed }) => {
  source.setReply(POLL_PATH, buildPollReply(["Atlantis Tech", "LSU"]));
  const server = await feed.startServer();
  await feed.poll(async () => (await feed.getHealth()).lastError).toMatch("Atlantis Tech");
  expect(await listRanks(server)).toEqual(["2 softball-lsu"]);
});
