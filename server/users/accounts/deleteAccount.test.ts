import { sql } from "kysely";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { followTeam, listFollowedIds, signInByMail } from "../../../test/support/accounts";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { hashToken } from "../../platform/http/bearerTokens";
import { hashAddress } from "./codeHashes";
import { grantAdminRole } from "./roles";

const EMAIL = "leaving@example.com";
const SCHOOL_EMAIL = "leaving@utexas.edu";
const FEEDBACK = "Please add fall ball.";
const PUSH_TOKEN = "push-token-of-the-leaving-user";

const FINAL_GAME = {
  date: new Date().toISOString().slice(0, 10),
  status: "final",
  homeRuns: 5,
  awayRuns: 2,
  box: [
    { side: "home", type: "bat", name: "Al Roe", stats: { AB: 4, H: 3, RBI: 2 } },
    { side: "home", type: "pitch", name: "Sam Doe", decision: "W", stats: { IP: "9.0", ER: 2 } },
  ],
};

let server;
let session;
let otherSession;
let gameId;
let personalValues;
let tablesBeforeDeletion;

async function sendAsUser(method, path, body) {
  const response = await server.request(method, path, { token: session.token, body });
  expect(response.status, `${method} ${path}`).toBeLessThan(300);
  return response.body;
}

/** Lists the tables, in every schema, with a row whose text contains one of `values`. */
async function findTablesContaining(values) {
  const { database } = server.context;
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} stored where stored::text like any (${patterns})
    `.execute(database.withoutPlugins());
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Uses every feature that stores something about a user. */
async function createAccountData() {
  await followTeam(server, session.token, "baseball-texas");
  await sendAsUser("POST", "/feedback", { text: FEEDBACK });
  await sendAsUser("POST", "/me/push", { token: PUSH_TOKEN, platform: "ios" });
  await sendAsUser("PATCH", "/me/alerts", { kind: "final", enabled: true });

  [{ gameId }] = await postGames(server, [buildSnapshot(FINAL_GAME)]);
  const readGame = () => server.getJson(`/games/${gameId}`);
  await vi.waitUntil(async () => (await readGame()).recap, { timeout: 30_000 });
  await vi.waitUntil(async () => (await sendAsUser("GET", "/me/sync")).alerts.messages.length, {
    timeout: 30_000,
  });

  await grantAdminRole(server.context, EMAIL);
  await sendAsUser("PUT", `/admin/recaps/${gameId}`, { title: "Edited", body: "Text", version: 1 });

  const [{ playerId }] = (await readGame()).box;
  const { claim } = await sendAsUser("POST", "/claims", { playerId, schoolEmail: SCHOOL_EMAIL });
  const code = server.smtp.readLatestCode(SCHOOL_EMAIL);
  await sendAsUser("POST", `/claims/${claim.id}/code`, { code });
  await sendAsUser("POST", `/admin/claims/${claim.id}/approve`, {});
  expect((await readGame()).box[0].verified).toBe(true);
}

beforeAll(async () => {
  server = await startTestServer();
  otherSession = await server.createSession("staying@example.com");
  await followTeam(server, otherSession.token, "baseball-texas");
  session = await signInByMail(server, EMAIL);
  await createAccountData();

  const addresses = [EMAIL, SCHOOL_EMAIL];
  personalValues = [
    ...addresses,
    ...addresses.map((address) => hashAddress(server.context.settings, address)),
    FEEDBACK,
    PUSH_TOKEN,
    session.user.id,
    session.token,
    hashToken(session.token),
  ];
  tablesBeforeDeletion = await findTablesContaining(personalValues);
  await sendAsUser("DELETE", "/me");
});
afterAll(() => server.stop());

test("before deletion, the search finds the user's data", () => {
  expect(tablesBeforeDeletion).toEqual(
    expect.arrayContaining([
      "alert_messages",
      "claims",
      "feedback",
      "follows",
      "one_time_codes",
      "push_devices",
      "recaps",
      "sessions",
      "users",
    ]),
  );
});

test("after deletion, no table holds the user's data, the job queue's included", async () => {
  expect(await findTablesContaining(personalValues)).toEqual([]);
});

test("after deletion, the token is rejected as a deleted account's", async () => {
  for (const path of ["/me", "/me/sync"]) {
    const { status, body } = await server.request("GET", path, { token: session.token });
    expect([status, body.error.code]).toEqual([401, "account_deleted"]);
  }
});

test("after deletion, the player loses the verified check", async () => {
  expect((await server.getJson(`/games/${gameId}`)).box[0].verified).toBe(false);
});

test("after deletion, a recap that the user edited stays published", async () => {
  expect((await server.getJson(`/games/${gameId}`)).recap.title).toBe("Edited");
});

test("after deletion, other users keep their data", async () => {
  expect(await listFollowedIds(server, otherSession.token)).toEqual(["baseball-texas"]);
});
