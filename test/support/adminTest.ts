import { test as baseTest } from "vitest";

import { startTestServer } from "./testServer";

export const ADMIN_EMAIL = "admin@chalkline.test";

/** Gives each test its own `server`, and `admin`, who sends requests under /admin. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  admin: async ({ server }, use) => {
    const { token } = await server.createSession(ADMIN_EMAIL, "admin");
    await use({
      token,
      getJson: (path) => server.getJson(`/admin${path}`, { token }),
      request: (method, path, body, headers) =>
        server.request(method, `/admin${path}`, { token, body, headers }),
    });
  },
});
