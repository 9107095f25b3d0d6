import { afterEach, beforeEach, expect, test } from "vitest";

import { createPlayer, submitClaim } from "../../../test/support/claims";
import { startTestServer } from "../../../test/support/testServer";

const ACCOUNT_EMAIL = "sam@example.com";
const POLL_OPTIONS = { timeout: 30_000 };
let server, playerId, adminToken, token, claim;

beforeEach(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: "silent" } });
  playerId = await createPlayer(server, "Sam Doe");
  adminToken = (await server.createSession("admin@example.com", "admin")).token;
  ({ token } = await server.createSession(ACCOUNT_EMAIL));
  claim = await submitClaim(server, token, playerId, "sam@athletics.utexas.edu");
});
afterEach(() => server.stop());

const postDecision = ({ id }, decision, body = {}) =>
  server.request("POST", `/admin/claims/${id}/${decision}`, { token: adminToken, body });
const isPlayerVerified = async () => (await server.getJson(`/players/${playerId}`)).player.verified;
const readDecisionMail = () => server.smtp.listMails(ACCOUNT_EMAIL)[0];

async function submitCompetingClaim() {
  const session = await server.createSession("other@example.com");
  return {
    token: session.token,
    claim: await submitClaim(server, session.token, playerId, "sam@notutexas.edu"),
  };
}

test("approval verifies the player", async () => {
  expect(await isPlayerVerified()).toBe(false);
  expect((await postDecision(claim, "approve")).body.claim.status).toBe("approved");
  expect(await isPlayerVerified()).toBe(true);
});

test("approval shows on a roster that was read before", async () => {
  await server.getJson("/teams/baseball-texas");
  await postDecision(claim, "approve");
  expect((await server.getJson("/teams/baseball-texas")).roster).toMatchObject([
    { verified: true },
  ]);
});

test("approval rejects a competing claim with a reason", async () => {
  const competitor = await submitCompetingClaim();
  await postDecision(claim, "approve");
  expect((await server.getJson("/me/claim", competitor)).claim).toMatchObject({
    status: "rejected",
    reason: "Another claim to this profile was approved.",
  });
});

test("two approvals racing for one player leave one", async () => {
  const competitor = await submitCompetingClaim();
  const responses = await Promise.all([
    postDecision(claim, "approve"),
    postDecision(competitor.claim, "approve"),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { claims } = await server.getJson("/admin/claims?status=approved", { token: adminToken });
  expect(claims).toHaveLength(1);
});

test("a verified player cannot be claimed", async () => {
  await postDecision(claim, "approve");
  const session = await server.createSession("late@example.com");
  const { body } = await server.request("POST", "/claims", {
    token: session.token,
    body: { playerId, schoolEmail: "late@utexas.edu" },
  });
  expect(body.error.code).toBe("player_verified");
});

test("a rejection needs a reason", async () => {
  expect((await postDecision(claim, "reject", { reason: " " })).status).toBe(400);
});

test("a rejected user may claim again", async () => {
  await postDecision(claim, "reject", { reason: "Not on the roster." });
  expect((await submitClaim(server, token, playerId, "sam@utexas.edu")).status).toBe("pending");
});

test("revoking removes the check", async () => {
  await postDecision(claim, "approve");
  await postDecision(claim, "revoke", { reason: "Approved by mistake." });
  expect(await isPlayerVerified()).toBe(false);
});

test("deleting the verified account removes the check", async () => {
  await postDecision(claim, "approve");
  expect(await isPlayerVerified()).toBe(true);
  await server.request("DELETE", "/me", { token });
  expect(await isPlayerVerified()).toBe(false);
});

test("the queue says whether each address is in the school's domain", async () => {
  await submitCompetingClaim();
  const { claims } = await server.getJson("/admin/claims", { token: adminToken });
  expect(claims).toMatchObject([
    { schoolEmail: "sam@athletics.utexas.edu", matchesSchoolDomain: true },
    { schoolEmail: "sam@notutexas.edu", matchesSchoolDomain: false },
  ]);
});

test("markup in a reason is mailed as text", async () => {
  await postDecision(claim, "reject", { reason: "<b>No</b>" });
  await expect
    .poll(() => readDecisionMail()?.html, POLL_OPTIONS)
    .toContain("&lt;b&gt;No&lt;/b&gt;");
});

test("a decision made while SMTP is down is mailed once it is back", async () => {
  server.smtp.setAvailable(false);
  await postDecision(claim, "approve");
  await expect.poll(server.smtp.countRefusals, POLL_OPTIONS).toBeGreaterThan(0);
  server.smtp.setAvailable(true);
  await expect
    .poll(() => readDecisionMail()?.subject, POLL_OPTIONS)
    .toBe("You're verified on Chalkline");
});
