import { expect, test } from "vitest";

import { parseSettings, serverSettingsSchema } from "./settings";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://localhost/chalkline",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "Chalkline <hello@example.com>",
  CODE_SECRET: "x".repeat(32),
};
const parseWith = (overrides) =>
  parseSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });

test("the defaults trust no proxy and pull no feed", () => {
  const settings = parseWith({ NCAA_API_URL: "" });
  expect([settings.TRUST_PROXY, settings.NCAA_API_URL]).toEqual([false, undefined]);
});

test.each(Object.keys(REQUIRED_SETTINGS))("a missing %s is named in one line", (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(
    new RegExp(`^Invalid settings. ${name}: .*$`),
  );
});

test.each([
  ["DATABASE_URL", "mysql://localhost/chalkline"],
  ["CODE_SECRET", "short"],
  ["DATABASE_TIMEOUT_SECONDS", "0"],
  ["PORT", "eighty"],
  ["SMTP_URL", "mail.example.com"],
  ["TRUST_PROXY", "sometimes"],
  ["IOS_APP_ID", "app.chalkline"],
  ["ANDROID_PACKAGE", "chalkline"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
])("%s=%s is rejected by name", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: must`);
});

test("ANDROID_PACKAGE needs its fingerprints", () => {
  expect(() => parseWith({ ANDROID_PACKAGE: "app.chalkline" })).toThrow(
    "ANDROID_CERT_FINGERPRINTS",
  );
});

test("a partial APNs configuration names a missing setting", () => {
  expect(() => parseWith({ APNS_KEY: "key" })).toThrow("APNS_KEY_ID");
});
