import { sql } from "kysely";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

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

test("an unsupported content type is answered with the ones to use", async () => {
  const headers = { "content-type": "application/x-www-form-urlencoded" };
  const { body } = await server.request("POST", "/feedback", { headers, body: "text=Hello" });
  expect(body.error.message).toMatch("application/json");
});

test("a write that races with the deletion of its account is a 401", async () => {
  const { token, user } = await server.createSession("leaving@example.com");
  let response;
  await server.context.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("users").where("id", "=", user.id).execute();
    response = server.request("POST", "/feedback", { token, body: { text: "Bye." } });
    const blockedWrites = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await blockedWrites.execute(transaction)).rows.length > 0, {
      timeout: 20_000,
    });
  });
  expect((await response).status).toBe(401);
});
