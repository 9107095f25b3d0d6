import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import { createFeedKey } from "./feedKeys";

const feed = useFeedFixture();

async function runCommand(...commandArguments) {
  const entryPoint = resolve(import.meta.dirname, "../../../cli/main.ts");
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", entryPoint, ...commandArguments],
    {
      env: { DATABASE_URL: feed.server.databaseUrl },
    },
  );
  return stdout.trimEnd();
}

test("feed-key prints a working key alone on the last line", async () => {
  const key = (await runCommand("feed-key", "austin", "--team", "baseball-texas"))
    .split("\n")
    .at(-1);
  expect((await feed.postGame({}, key)).outcome).toBe("applied");
});

test("feed-key rejects an unknown team", async () => {
  await expect(runCommand("feed-key", "austin", "--team", "texas")).rejects.toThrow(
    'No team has the id "texas"',
  );
});

test("a key is stored only as a hash", async () => {
  const key = await createFeedKey(feed.server.context, "hashed");
  const rows = await feed.server.context.database.selectFrom("feedKeys").selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(key);
});

test("list-feed-keys shows a key's name, team and status", async () => {
  await createFeedKey(feed.server.context, "listed", "softball-lsu");
  expect(await runCommand("list-feed-keys")).toMatch(/listed\tsoftball-lsu\t.*active/);
});

test("revoke-feed-key takes effect on a running server", async () => {
  const key = await createFeedKey(feed.server.context, "leaked");
  await feed.postGame({}, key);
  await runCommand("revoke-feed-key", "leaked");
  await expect(feed.postGame({}, key)).rejects.toThrow("401");
});
