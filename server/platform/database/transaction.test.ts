import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";
import { runTransaction } from "./transaction";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function recordTopics(topic) {
  const receivedTopics = [];
  onTestFinished(
    server.context.changes.subscribe([topic], (received) => receivedTopics.push(received)),
  );
  return receivedTopics;
}

test("subscribers hear of a commit before the transaction resolves", async () => {
  const receivedTopics = recordTopics("news");
  await runTransaction(server.context, async (transaction) => transaction.publish("news"));
  expect(receivedTopics).toContain("news");
});

test("subscribers hear nothing of a rollback", async () => {
  const receivedTopics = recordTopics("news");
  const write = runTransaction(server.context, async (transaction) => {
    transaction.publish("news");
    throw new Error("Rolled back");
  });
  await expect(write).rejects.toThrow("Rolled back");
  expect(receivedTopics).not.toContain("news");
});
