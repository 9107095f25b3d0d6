import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";
const FINGERPRINTS = ["AB", "0F"].map((byte) => Array(32).fill(byte).join(":"));

let server;

beforeAll(async () => {
  server = await startTestServer({
    settings: {
      IOS_APP_ID: "TEAM123456.app.chalkline",
      ANDROID_PACKAGE: "app.chalkline",
      ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(", ").toLowerCase(),
    },
  });
});

afterAll(() => server.stop());

test("associates the iOS app with the web app's paths", async () => {
  expect(await server.getJson(APPLE_PATH)).toEqual({
    applinks: {
      details: [{ appIDs: ["TEAM123456.app.chalkline"], components: [{ "/": "/app/*" }] }],
    },
  });
});

test("associates the Android app by its fingerprints, in upper case", async () => {
  expect(await server.getJson(ANDROID_PATH)).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.chalkline",
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.each([APPLE_PATH, ANDROID_PATH])("serves %s as JSON without a redirect", async (path) => {
  const response = await fetch(`${server.url}${path}`, { redirect: "manual" });
  expect(response.status).toBe(200);
  expect(response.headers.get("content-type")).toMatch(/^application\/json/);
});

test("serves neither file without its settings", async ({ onTestFinished }) => {
  const defaultServer = await startTestServer();
  onTestFinished(() => defaultServer.stop());
  expect((await defaultServer.request("GET", APPLE_PATH)).status).toBe(404);
  expect((await defaultServer.request("GET", ANDROID_PATH)).status).toBe(404);
});
