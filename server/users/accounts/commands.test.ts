import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { signInByMail } from "../../../test/support/accounts";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function runAdminCommand(...commandArguments) {
  return promisify(execFile)("npm", ["run", "admin", "--", ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

test("grant makes an admin of an address that has never signed in", async () => {
  await runAdminCommand("grant", "Editor@Example.com");
  expect((await signInByMail(server, "editor@example.com")).user.role).toBe("admin");
});

test("grant refuses what is not an address", async () => {
  await expect(runAdminCommand("grant", "editor")).rejects.toThrow("must be an e-mail address");
});

test("revoke-admin takes effect on an open session", async () => {
  const { token } = await server.createSession("former@example.com", "admin");
  await runAdminCommand("revoke-admin", "former@example.com");
  expect((await server.request("GET", "/admin/feedback", { token })).status).toBe(403);
});
