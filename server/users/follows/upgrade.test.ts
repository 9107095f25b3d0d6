import { expect, onTestFinished, test } from "vitest";

import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { RELEASED_DATA, restoreReleasedDatabase } from "../../../test/upgrade/releasedDatabase";

test("the follows of release 1.0.1 get the revision that the app's migration assumes", async () => {
  const database = await restoreReleasedDatabase();
  onTestFinished(() => database.drop());
  const clock = createTestClock(RELEASED_DATA.writtenAt);
  const server = await startTestServer({ clock, settings: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop());

  const { follows } = await server.getJson("/follows", { token: RELEASED_DATA.fanToken });
  expect(new Set(follows.map(({ revision }) => revision))).toEqual(new Set(["initial"]));
});
