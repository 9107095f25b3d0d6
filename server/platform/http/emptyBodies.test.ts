import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

test("an empty body that is declared as JSON counts as no body", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { token } = await server.createSession("fan@example.com");
  const headers = { "content-type": "application/json" };
  expect((await server.request("DELETE", "/me", { token, headers })).status).toBe(204);
});
