import { expect, onTestFinished, test } from "vitest";

import { ResponseCache } from "../cache/responseCache";
import { ChangeBus } from "../database/changeBus";
import { createLogger } from "../logger";
import { createApp } from "./createApp";

const addressFeature = {
  registerRoutes: (routes) => void routes.get("/address", (request) => request.ip),
};

test.each([
  [false, "127.0.0.1"],
  [true, "192.0.2.3"],
  [["127.0.0.1", "192.0.2.3"], "192.0.2.2"],
])("with TRUST_PROXY=%j, the client's address is %s", async (TRUST_PROXY, expectedAddress) => {
  const cache = new ResponseCache(new ChangeBus());
  const context = { settings: { TRUST_PROXY }, logger: createLogger("silent"), cache };
  const app = await createApp(context, [addressFeature]);
  onTestFinished(() => app.close());
  const headers = { "x-forwarded-for": "192.0.2.1, 192.0.2.2, 192.0.2.3" };
  expect((await app.inject({ url: "/address", headers })).body).toBe(expectedAddress);
});
