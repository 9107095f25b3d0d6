import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";

let server;
let adminRoutes;
beforeAll(async () => {
  server = await startTestServer();
  const { paths } = await server.getJson("/docs/json");
  adminRoutes = Object.entries(paths)
    .filter(([path]) => path.startsWith("/admin/"))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path })),
    );
});
afterAll(() => server.stop());

function requestEveryRoute(token) {
  return Promise.all(
    adminRoutes.map(async (route) => {
      const { status } = await server.request(
        route.method,
        route.path.replaceAll(/\{\w+\}/g, "1"),
        { token },
      );
      return { ...route, status };
    }),
  );
}

test("the OpenAPI document lists the admin routes", () => {
  expect(adminRoutes).toEqual(
    expect.arrayContaining([
      { method: "GET", path: "/admin/feedback" },
      { method: "PUT", path: "/admin/news/{id}" },
      { method: "PUT", path: "/admin/recaps/{id}" },
    ]),
  );
});

test("every admin route answers a guest with 401", async () => {
  expect(await requestEveryRoute()).toEqual(
    adminRoutes.map((route) => ({ ...route, status: 401 })),
  );
});

test("every admin route answers a fan with 403", async () => {
  const { token } = await server.createSession("fan@example.com");
  expect(await requestEveryRoute(token)).toEqual(
    adminRoutes.map((route) => ({ ...route, status: 403 })),
  );
});
