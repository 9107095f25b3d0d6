import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { createPlayer, submitClaim } from "../../../test/support/claims";
import { createTestClock, startTestServer } from "../../../test/support/testServer";

const clock = createTestClock();
let server, playerId, token, schoolEmail;
let userCount = 0;

beforeAll(async () => {
  server = await startTestServer({ clock });
  playerId = await createPlayer(server, "Sam Doe");
});
beforeEach(async () => {
  ({ token } = await server.createSession(`athlete${++userCount}@example.com`));
  schoolEmail = `sam${userCount}@utexas.edu`;
});
afterAll(() => server.stop());

const postClaim = (overrides) =>
  server.request("POST", "/claims", { token, body: { playerId, schoolEmail, ...overrides } });
const postCode = (claim, code) =>
  server.request("POST", `/claims/${claim.id}/code`, { token, body: { code } });

async function startClaim() {
  const { claim } = (await postClaim()).body;
  const code = server.smtp.readLatestCode(schoolEmail);
  return { claim, code, wrongCode: code === "000000" ? "111111" : "000000" };
}

test("the mailed code makes the claim pending", async () => {
  expect(await submitClaim(server, token, playerId, schoolEmail)).toMatchObject({
    status: "pending",
    playerName: "Sam Doe",
  });
});

test.each([
  "user@example.com",
  "a@x.edu.example.com",
  "utexas.edu",
  "a@edu",
  '"a@example.com"@utexas.edu',
  "a@example.com,b@utexas.edu",
  "a@example.com\r\nBcc: b@utexas.edu",
])("%j is refused and no code is sent", async (address) => {
  const mailCount = server.smtp.mails.length;
  const { status, body } = await postClaim({ schoolEmail: address });
  expect(status).toBe(400);
  expect(body.error.message).toContain(".edu");
  expect(server.smtp.mails).toHaveLength(mailCount);
});

test("a school address is trimmed and may be in any letter case", async () => {
  const { body } = await postClaim({ schoolEmail: " Sam.Doe@UTexas.EDU " });
  expect(body.claim.schoolEmail).toBe("sam.doe@utexas.edu");
});

test("a guest cannot claim", async () => {
  token = undefined;
  expect((await postClaim()).status).toBe(401);
});

test("an unknown player cannot be claimed", async () => {
  expect((await postClaim({ playerId: "nobody" })).status).toBe(404);
});

test("a wrong code answers 400 with the tries left", async () => {
  const { claim, wrongCode } = await startClaim();
  const { status, body } = await postCode(claim, wrongCode);
  expect(status).toBe(400);
  expect(body.error.message).toContain("4 tries left");
});

test("five wrong codes lock out the right one", async () => {
  const { claim, code, wrongCode } = await startClaim();
  await Promise.all(Array.from({ length: 5 }, () => postCode(claim, wrongCode)));
  expect((await postCode(claim, code)).body.error.code).toBe("code_locked");
});

test.each([
  [14, 200],
  [16, 400],
])("a code entered after %i minutes answers %i", async (minutes, expectedStatus) => {
  const { claim, code } = await startClaim();
  clock.advance(minutes * 60_000);
  expect((await postCode(claim, code)).status).toBe(expectedStatus);
});

test("the code for one address does not confirm another", async () => {
  const { claim, code } = await startClaim();
  await postClaim({ schoolEmail: "someone.else@utexas.edu" });
  expect((await postCode(claim, code)).status).toBe(400);
});

test("a user with a pending claim cannot start another", async () => {
  await submitClaim(server, token, playerId, schoolEmail);
  expect((await postClaim()).body.error.code).toBe("claim_exists");
});

test("a withdrawn claim is gone", async () => {
  const claim = await submitClaim(server, token, playerId, schoolEmail);
  await server.request("DELETE", `/claims/${claim.id}`, { token });
  expect(await server.getJson("/me/claim", { token })).toEqual({ claim: null });
});

test("another user can neither confirm nor withdraw a claim", async () => {
  const { claim, code } = await startClaim();
  ({ token } = await server.createSession("other@example.com"));
  expect((await postCode(claim, code)).status).toBe(404);
  expect((await server.request("DELETE", `/claims/${claim.id}`, { token })).status).toBe(404);
});
