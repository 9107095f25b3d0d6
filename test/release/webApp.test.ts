import { expect, onTestFinished, test } from "vitest";

import { startProductionServer } from "../support/productionServer";

test("the server's root serves the app's favicon", async () => {
  const server = await startProductionServer();
  onTestFinished(() => server.stop());
  const icon = await (await fetch(`${server.url}/favicon.ico`)).blob();
  expect(icon.type).toMatch(/^image\//);
});
