import { beforeAll, expect, test } from "vitest";

import { buildBattingLine } from "../../../test/support/feedFixture";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import {
  queryDatabase,
  RELEASED_DATA,
  restoreReleasedDatabase,
} from "../../../test/upgrade/releasedDatabase";
import { createFeedKey } from "../sources/feed/feedKeys";

/** Three fragments of one player, and a player whom LSU's key knows as "p9". */
const RELEASED_ROWS = `
  insert into players values
    ('101', 'Quintero', 'quintero'), ('102', 'Marisol Quin', 'marisol quin'),
    ('103', 'M. Quintero', 'm quintero'), ('104', 'Ike Sato', 'ike sato');
  insert into roster_entries
  select id, 2025, 'baseball-lsu', case id when '104' then '9' else '4' end
  from players where id like '10_';
  insert into follows select id, 'player', '101' from users where role = 'fan';
  update claims set player_id = '103';
  insert into feed_keys (name, key_hash, team_id, created_at) values
    ('press box', 'a', 'baseball-lsu', now()), ('press box', 'b', 'baseball-rice', now());
  insert into player_source_ids values ('pushed:press box', 'baseball', 'p9', '104');
`;

let server;
beforeAll(async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(database.url, RELEASED_ROWS);
  server = await startTestServer({
    settings: { DATABASE_URL: database.url },
    clock: createTestClock(RELEASED_DATA.writtenAt),
  });
  await server.context.runPendingJobs();
  return () => server.stop().finally(database.drop);
});

async function postLinkedPlayer(home) {
  const key = await createFeedKey(server.context, "press box", `baseball-${home}`);
  const box = [buildBattingLine("Buddy", { playerSourceId: "p9" })];
  const snapshot = buildSnapshot({ home, box, updatedAt: RELEASED_DATA.writtenAt });
  const [{ gameId }] = await postGames(server, [snapshot], key);
  return (await server.getJson(`/games/${gameId}`)).box[0].playerId;
}

test.each(["101", "102", "103"])(
  "fragment %s leads to one page, with the whole name",
  async (id) => {
    expect((await server.getJson(`/players/${id}`)).player).toMatchObject({
      id: "102",
      name: "Marisol Quintero",
    });
  },
);

test("a fragment's follower follows the joined page", async () => {
  const { follows } = await server.getJson("/follows", { token: RELEASED_DATA.fanToken });
  expect(follows.map(({ targetId }) => targetId)).toContain("102");
});

test("a fragment's claim verifies the joined page", async () => {
  expect((await server.getJson("/players/102")).player.verified).toBe(true);
});

test("a team's key keeps its player ids", async () => {
  expect(await postLinkedPlayer("lsu")).toBe("104");
});

test("another team's key of the same name loses them", async () => {
  expect(await postLinkedPlayer("rice")).not.toBe("104");
});
