import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildWrongCode,
  readBackupCode,
  requestCode,
  signInByMail,
  verifyCode,
} from "../../../test/support/accounts";
import { createTestClock, startTestServer } from "../../../test/support/testServer";

const MINUTE_MS = 60_000;
const clock = createTestClock();
let server;
let email;

beforeAll(async () => {
  server = await startTestServer({ clock, settings: { TRUST_PROXY: "true" } });
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterAll(() => server.stop());

const buildAlias = (tag) => email.replace("@", `+${tag}@`);
const postCodeRequest = (address) =>
  server.request("POST", "/auth/code", { body: { email: address } });
const getVerifyStatus = async (code) => (await verifyCode(server, email, code)).status;

/** Requests a code for each of `clientNumbers`, and sends five wrong guesses as that client. */
async function lockCodes(clientNumbers, intervalMs = 13 * MINUTE_MS) {
  for (const clientNumber of clientNumbers) {
    const body = { email, code: buildWrongCode(await requestCode(server, email)) };
    const headers = { "x-forwarded-for": `192.0.2.${clientNumber}` };
    await Promise.all(
      range(5).map(() => server.request("POST", "/auth/verify", { body, headers })),
    );
    clock.advance(intervalMs);
  }
}

describe("the backup code", () => {
  test("signs the owner in after a stranger has locked all of the hour's codes", async () => {
    await lockCodes([1, 2, 3, 4, 5], MINUTE_MS);
    clock.advance(50 * MINUTE_MS);
    expect((await postCodeRequest(email)).status).toBe(429);
    expect(await getVerifyStatus(readBackupCode(server, email))).toBe(200);
  });

  test("outlasts a later mail", async () => {
    await requestCode(server, email);
    const backupCode = readBackupCode(server, email);
    clock.advance(MINUTE_MS);
    await requestCode(server, email);
    expect(await getVerifyStatus(backupCode)).toBe(200);
  });

  test("can be typed in lower case with spaces", async () => {
    await requestCode(server, email);
    const typedCode = readBackupCode(server, email).toLowerCase().replaceAll("-", " ");
    expect(await getVerifyStatus(typedCode)).toBe(200);
  });

  test("is used up with its mail's six-digit code", async () => {
    await signInByMail(server, email);
    expect(await getVerifyStatus(readBackupCode(server, email))).toBe(400);
  });

  test("expires after 70 minutes", async () => {
    await requestCode(server, email);
    clock.advance(70 * MINUTE_MS);
    expect(await getVerifyStatus(readBackupCode(server, email))).toBe(400);
  });

  test("works for no other address", async () => {
    await requestCode(server, email);
    await requestCode(server, buildAlias(1));
    expect(await getVerifyStatus(readBackupCode(server, buildAlias(1)))).toBe(400);
  });
});

describe("the guess limits", () => {
  test("let one client lock no code after its 25th wrong guess", async () => {
    await lockCodes([1, 1, 1, 1, 1]);
    await lockCodes([1], 0);
    expect(await getVerifyStatus(server.smtp.readLatestCode(email))).toBe(200);
  });

  test("accept only backup codes for a week after 90 wrong guesses", async () => {
    await lockCodes(range(18));
    expect(await getVerifyStatus(await requestCode(server, email))).toBe(400);
    expect(await getVerifyStatus(readBackupCode(server, email))).toBe(200);
    clock.advance(7 * 24 * 60 * MINUTE_MS);
    expect(await getVerifyStatus(await requestCode(server, email))).toBe(200);
  });
});

describe("after requests for 20 aliases of one mailbox", () => {
  let initialMailCount;

  beforeEach(async () => {
    initialMailCount = server.smtp.mails.length;
    await server.createSession(buildAlias("owner"));
    await Promise.all(range(20).map((tag) => postCodeRequest(buildAlias(tag))));
  });

  test("five mails have been sent", () => {
    expect(server.smtp.mails).toHaveLength(initialMailCount + 5);
  });

  test("the plain address signs in", async () => {
    expect((await signInByMail(server, email)).user.email).toBe(email);
  });

  test("an alias with an account signs in", async () => {
    const alias = buildAlias("owner");
    await postCodeRequest(alias);
    expect((await verifyCode(server, alias, server.smtp.readLatestCode(alias))).status).toBe(200);
  });

  test("the response is the same for aliases with and without an account", async () => {
    const known = await postCodeRequest(buildAlias("owner"));
    const unknown = await postCodeRequest(buildAlias("other"));
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });
});

test("dotted spellings of a Gmail address are aliases", async () => {
  const statuses = [];
  for (const name of ["a.bcdefg", "ab.cdefg", "abc.defg", "abcd.efg", "abcde.fg", "abcdef.g"]) {
    statuses.push((await postCodeRequest(`${name}@gmail.com`)).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
