import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../test/support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("GET /health answers 200 once the database answers", async () => {
  expect(await server.getJson("/health")).toEqual({ status: "ok" });
});

test("an unknown path answers 404 in the error format", async () => {
  const { status, body } = await server.request("GET", "/nowhere");
  expect({ status, code: body.error.code }).toEqual({ status: 404, code: "not_found" });
});

test("the content security policy allows only the server's own scripts", async () => {
  const { headers } = await server.request("GET", "/health");
  expect(headers.get("content-security-policy")).toContain("script-src 'self';");
});

test("the OpenAPI document is generated from the route schemas", async () => {
  const document = await server.getJson("/docs/json");
  expect(document.paths["/health"].get.responses).toHaveProperty("200");
});
