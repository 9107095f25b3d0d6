import { randomUUID } from "node:crypto";

import { countBy, range } from "es-toolkit";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildWrongCode,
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
  server = await startTestServer({ clock });
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterEach(() => server.smtp.setAvailable(true));
afterAll(() => server.stop());

function postCodeRequest(address = email) {
  return server.request("POST", "/auth/code", { body: { email: address } });
}

async function sendWrongCodes(code, count) {
  const errors = [];
  for (const offset of range(1, count + 1)) {
    errors.push((await verifyCode(server, email, buildWrongCode(code, offset))).body.error);
  }
  return errors;
}

describe("POST /auth/code", () => {
  test("mails the same six digits as text and as HTML", async () => {
    const code = await requestCode(server, email);
    const [mail] = server.smtp.listMails(email);
    expect(mail.text.match(/\d{6,}/g)).toEqual([code]);
    expect(mail.html.match(/\d{6,}/g)).toEqual([code]);
  });

  test("answers the same for a known and an unknown address", async () => {
    await server.createSession(`known-${email}`);
    const known = await postCodeRequest(`known-${email}`);
    const unknown = await postCodeRequest();
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test("stores neither the code nor the address", async () => {
    const code = await requestCode(server, email);
    const rows = await server.context.database.selectFrom("oneTimeCodes").selectAll().execute();
    expect(rows.flatMap(Object.values)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(email);
  });

  test.each(["", "fan", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", 7])(
    "refuses the address %j and sends nothing",
    async (address) => {
      const mailCount = server.smtp.mails.length;
      const { status, body } = await postCodeRequest(address);
      expect([status, body.error.message]).toEqual([400, "Enter a valid email address."]);
      expect(server.smtp.mails).toHaveLength(mailCount);
    },
  );

  test("refuses to resend within 30 s", async () => {
    await postCodeRequest();
    const { status, body } = await postCodeRequest(email.toUpperCase());
    expect([status, body.error.code]).toEqual([429, "resend_too_soon"]);
  });

  test("sends one mail for parallel requests", async () => {
    await Promise.all(range(10).map(() => postCodeRequest()));
    expect(server.smtp.listMails(email)).toHaveLength(1);
  });

  test("lets a second device ask at once after the first code is used", async () => {
    await signInByMail(server, email);
    expect((await postCodeRequest()).status).toBe(200);
  });

  test("sends five codes an hour to one address", async () => {
    for (let index = 0; index < 5; index++) await signInByMail(server, email);
    expect((await postCodeRequest()).body.error.code).toBe("too_many_codes");
    clock.advance(60 * MINUTE_MS);
    expect((await postCodeRequest()).status).toBe(200);
  });

  test("answers 503 while SMTP is down", async () => {
    server.smtp.setAvailable(false);
    const { status, body } = await postCodeRequest();
    expect([status, body.error.code]).toEqual([503, "mail_unavailable"]);
  });

  test("counts no failed mail against the limits once SMTP is back", async () => {
    server.smtp.setAvailable(false);
    for (let index = 0; index < 6; index++) await postCodeRequest();
    server.smtp.setAvailable(true);
    expect((await signInByMail(server, email)).user.email).toBe(email);
  });

  test("keeps the earlier code valid when a resend fails", async () => {
    const code = await requestCode(server, email);
    clock.advance(MINUTE_MS);
    server.smtp.setAvailable(false);
    await postCodeRequest();
    expect((await verifyCode(server, email, code)).status).toBe(200);
  });
});

describe("POST /auth/verify", () => {
  test("returns a 256-bit token that reads the new fan's account", async () => {
    const { token, user } = await signInByMail(server, email);
    expect(token).toMatch(/^[\da-f]{64}$/);
    expect(user).toMatchObject({ email, role: "fan", theme: "system", pushToken: null });
    expect(await server.getJson("/me", { token })).toEqual({ user });
  });

  test("ignores the address's case and surrounding spaces", async () => {
    const first = await signInByMail(server, email);
    const second = await signInByMail(server, `  ${email.toUpperCase()} `);
    expect(second.user).toEqual(first.user);
  });

  test("accepts a code after 9 minutes", async () => {
    const code = await requestCode(server, email);
    clock.advance(9 * MINUTE_MS);
    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  test("refuses a code after 10 minutes", async () => {
    const code = await requestCode(server, email);
    clock.advance(10 * MINUTE_MS);
    const { status, body } = await verifyCode(server, email, code);
    expect([status, body.error.code]).toEqual([400, "code_expired"]);
  });

  test("accepts a code once, even from parallel requests", async () => {
    const code = await requestCode(server, email);
    const responses = await Promise.all(range(8).map(() => verifyCode(server, email, code)));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 400: 7 });
  });

  test("refuses a code that a resend replaced", async () => {
    const replacedCode = await requestCode(server, email);
    clock.advance(30_000);
    await requestCode(server, email);
    expect((await verifyCode(server, email, replacedCode)).status).toBe(400);
  });

  test("refuses a code that was mailed to another address", async () => {
    const code = await requestCode(server, `other-${email}`);
    expect((await verifyCode(server, email, code)).status).toBe(400);
  });

  test("accepts the right code on the fifth try", async () => {
    const code = await requestCode(server, email);
    const errors = await sendWrongCodes(code, 4);
    expect(errors.at(-1).message).toBe("That code isn't right. You have 1 try left.");
    expect((await verifyCode(server, email, code)).status).toBe(200);
  });

  test("refuses the right code after five wrong tries", async () => {
    const code = await requestCode(server, email);
    await sendWrongCodes(code, 5);
    expect((await verifyCode(server, email, code)).body.error.code).toBe("code_locked");
  });

  test("accepts a new code after the last one was locked", async () => {
    await sendWrongCodes(await requestCode(server, email), 5);
    clock.advance(30_000);
    expect((await signInByMail(server, email)).user.email).toBe(email);
  });

  test("compares only five of 40 parallel wrong guesses", async () => {
    const code = await requestCode(server, email);
    const responses = await Promise.all(
      range(1, 41).map((offset) => verifyCode(server, email, buildWrongCode(code, offset))),
    );
    // The fifth guess is compared, and its answer is the first that says "locked".
    const countsByErrorCode = countBy(responses, ({ body }) => body.error.code);
    expect(countsByErrorCode).toEqual({ wrong_code: 4, code_locked: 36 });
  });
});
