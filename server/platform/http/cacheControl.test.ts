import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

test("clients may store public responses, and no others", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { token } = await server.createSession("fan@example.com");
  const getCacheControl = async (path) =>
    (await server.request("GET", path, { token })).headers.get("cache-control");
  expect(await getCacheControl("/me")).toBe("no-store");
  expect(await getCacheControl("/games/dates?sport=baseball")).toBe("no-cache");
});
