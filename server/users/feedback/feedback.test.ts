import { range } from "es-toolkit";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.createSession("admin@example.com", "admin");
});
beforeEach(async () => {
  await server.context.database.deleteFrom("feedback").execute();
});
afterAll(() => server.stop());

function postFeedback(text, token) {
  return server.request("POST", "/feedback", { token, body: { text } });
}

function readInbox(query = "") {
  return server.getJson(`/admin/feedback${query}`, { token: admin.token });
}

function archiveFeedback(id, token = admin.token) {
  return server.request("PATCH", `/admin/feedback/${id}`, { token, body: { status: "archived" } });
}

test("a guest's feedback reaches the inbox as written, without an address", async () => {
  const text = "<b>Pérez</b> went 3-for-4 ⚾\n'; --";
  await postFeedback(text);
  expect((await readInbox()).feedback).toMatchObject([{ text, email: null }]);
});

test("a user's feedback reaches the inbox with their address", async () => {
  const { token } = await server.createSession("fan@example.com");
  await postFeedback("More softball, please.", token);
  expect((await readInbox()).feedback).toMatchObject([{ email: "fan@example.com" }]);
});

test("feedback with an ended session returns 401", async () => {
  expect((await postFeedback("Hello", "ended")).status).toBe(401);
});

test("feedback of 2,000 characters is accepted", async () => {
  expect((await postFeedback("é".repeat(2000))).status).toBe(201);
});

test.each([
  ["2,001 characters", "a".repeat(2001), "Feedback can be up to 2,000 characters."],
  ["only white space", " \n ", "Write a few words first."],
  ["a NUL character", "a\u0000b", "The text holds a character that can't be stored."],
])("feedback with %s is rejected", async (_name, text, expectedMessage) => {
  const { status, body } = await postFeedback(text);
  expect([status, body.error.message]).toEqual([400, expectedMessage]);
});

test("a fan can neither read nor archive feedback", async () => {
  const { token } = await server.createSession("fan@example.com");
  const { body } = await postFeedback("Mine", token);
  expect((await server.request("GET", "/admin/feedback", { token })).status).toBe(403);
  expect((await archiveFeedback(body.feedback.id, token)).status).toBe(403);
});

test("archiving moves feedback out of the open list", async () => {
  const { body } = await postFeedback("Done with this one");
  await archiveFeedback(body.feedback.id);
  expect((await readInbox()).feedback).toEqual([]);
  expect((await readInbox("?status=archived")).feedback).toMatchObject([body.feedback]);
});

test("archiving unknown feedback returns 404", async () => {
  expect((await archiveFeedback(999_999)).status).toBe(404);
});

test("the inbox's pages hold every entry once, newest first", async () => {
  const texts = range(22).map(String);
  for (const text of texts) await postFeedback(text);
  const firstPage = await readInbox();
  const lastPage = await readInbox(`?offset=${firstPage.nextOffset}`);
  const entries = [...firstPage.feedback, ...lastPage.feedback];
  expect(entries.map((entry) => entry.text)).toEqual(texts.toReversed());
  expect(lastPage.nextOffset).toBeNull();
});

test("a retry with the same idempotency key stores the feedback once", async () => {
  const body = { text: "Add fall ball.", idempotencyKey: "key-of-the-first-request" };
  const first = await server.request("POST", "/feedback", { body });
  const retry = await server.request("POST", "/feedback", { body });
  expect(retry.body).toEqual(first.body);
  expect((await readInbox()).feedback).toHaveLength(1);
});
