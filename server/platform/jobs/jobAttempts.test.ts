import { range } from "es-toolkit";
import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { z } from "zod";

import { cloneTemplateDatabase } from "../../../test/support/database";
import { openDataContext } from "../../openDataContext";
import { systemClock } from "../clock";
import { runTransaction } from "../database/transaction";
import { createLogger } from "../logger";
import { attemptJobs, MAX_ATTEMPT_COUNT } from "./jobAttempts";

let database, context, close, queue, runJobs;

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  ({ context, close } = await openDataContext(database.url, systemClock, createLogger("silent")));
});
afterAll(() => close().finally(database.drop));

beforeEach(({ task }) => {
  queue = task.id;
  runJobs = vi.fn(async (_transaction, keys) => {
    if (keys.includes("failing")) throw new Error("The job failed.");
    return keys;
  });
});

/** Resolves to the outcome of each attempt: the keys that ran, "failed", or undefined. */
async function attemptRepeatedly(attemptCount, keys) {
  const outcomes = [];
  const batch = { queue, lockJobs: async () => keys, runJobs };
  while (outcomes.length < attemptCount) {
    outcomes.push(await attemptJobs(context, batch).catch(() => "failed"));
  }
  return outcomes;
}

test("a job that succeeds is never suspended", async () => {
  expect(await attemptRepeatedly(5, ["a"])).toEqual(range(5).map(() => ["a"]));
});

test("a job that keeps failing is suspended", async () => {
  await attemptRepeatedly(MAX_ATTEMPT_COUNT + 2, ["failing"]);
  expect(runJobs).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
});

test("a job that was suspended after errors runs again a minute later", async () => {
  await attemptRepeatedly(MAX_ATTEMPT_COUNT, ["failing"]);
  await sql`update job_attempts set retry_at = retry_at - interval '1 minute'`.execute(
    context.database,
  );
  expect(await attemptRepeatedly(2, ["failing"])).toEqual(["failed", undefined]);
});

test("the jobs of a failed batch are retried alone", async () => {
  expect(await attemptRepeatedly(3, ["failing", "a"])).toContainEqual(["a"]);
});

test("a queued job is not failed twice by another job of its batch", async () => {
  const definition = {
    name: "isolation-test",
    dataSchema: z.object({ key: z.string() }),
    options: { retryLimit: 1, retryDelay: 0, retryBackoff: false },
  };
  await context.jobs.start([definition]);
  const jobs = ["failing", "a"].map((key) => ({ data: { key } }));
  await runTransaction(context, (transaction) => transaction.enqueueJobs(definition, jobs));
  context.jobs.startWorker(definition, 10, (batch) =>
    runJobs(
      null,
      batch.map(({ key }) => key),
    ),
  );
  await vi.waitFor(() => expect(runJobs).toHaveResolvedWith(["a"]), { timeout: 20_000 });
});
