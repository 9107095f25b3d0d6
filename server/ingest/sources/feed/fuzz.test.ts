import { flattenObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { gameDetailSchema } from "@chalkline/core/schemas/gameDetail";

import {
  buildBattingLine,
  buildPitchingLine,
  buildPlay,
  useFeedFixture,
} from "../../../../test/support/feedFixture";
import { getFeedKey, postStatcrewFile } from "../../../../test/support/games";
import { buildStatcrewFile } from "../../../../test/support/statcrewFiles";

const feed = useFeedFixture();
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 100);

vi.setConfig({ testTimeout: RUN_COUNT * 1000 });

const LINE_SCORE_ROW = { innings: [1], hits: 1, errors: 0 };
const SNAPSHOT_FIELDS = {
  season: 2025,
  startTime: "2025-03-01T19:00:00Z",
  gameNumber: 1,
  venue: "Test Field",
  statusNote: "Rain delay",
  homeRuns: 1,
  awayRuns: 1,
  inning: 1,
  half: "top",
  outs: 1,
  bases: [true, false, false],
  batter: "Al Roe",
  lineScore: { home: LINE_SCORE_ROW, away: LINE_SCORE_ROW },
  plays: [buildPlay(1)],
  box: [
    buildBattingLine("Al Roe", { number: "4", playerSourceId: "4" }),
    buildPitchingLine("Sam Doe", { decision: "W" }),
  ],
  roster: [{ side: "away", name: "Ben Bench", classYear: "Jr." }],
};

const awkwardText = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    ",",
    "\0",
    "\ud800",
    "__proto__",
    "constructor",
    "-1",
    "0",
    "1e9",
    "9999999999",
    "X",
    "Y",
    "final",
    "texas",
    "2099-12-31",
    "1900-01-01T00:00:00+23:59",
    "&#0;",
    "&#xD800;",
    "&a;",
    "'\\{}",
    "ﷺ".repeat(120),
    "x".repeat(2000),
  ),
  fc.string({ unit: "binary", maxLength: 20 }),
  fc.nat(50).map(String),
);

/** A post is applied and readable, or else it is rejected and leaves the stored data as it was. */
async function expectAllOrNothing(sendPost) {
  feed.date = feed.addDays(1);
  const checksum = await feed.hashStoredData();
  const { status, body } = await sendPost();
  expect([200, 400]).toContain(status);
  if (body.results?.[0].outcome === "applied")
    gameDetailSchema.parse(await feed.getDetail(body.results[0]));
  else expect(await feed.hashStoredData()).toEqual(checksum);
  return status;
}

test("a JSON snapshot with arbitrary values gets a result of its own", async () => {
  const snapshot = feed.buildSnapshot(SNAPSHOT_FIELDS);
  const paths = fc.constantFrom(...Object.keys(snapshot), ...Object.keys(flattenObject(snapshot)));
  const values = fc.oneof(
    awkwardText,
    awkwardText,
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -1, max: 50 }),
    fc.constant(undefined),
  );
  const token = await getFeedKey(feed.server);
  await fc.assert(
    fc.asyncProperty(paths, values, async (path, value) => {
      const status = await expectAllOrNothing(() => {
        const game = set(structuredClone(feed.buildSnapshot(SNAPSHOT_FIELDS)), path, value);
        return feed.server.request("POST", "/feed/games", { token, body: { games: [game] } });
      });
      expect(status).toBe(200);
    }),
    { numRuns: RUN_COUNT },
  );
});

test("a press-box file with an arbitrary attribute is applied whole or not at all", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), awkwardText, async (index, value) => {
      await expectAllOrNothing(() => {
        // Attribute values are at the odd indexes.
        const parts = buildStatcrewFile({ date: feed.date }).split('"');
        return postStatcrewFile(
          feed.server,
          parts.with((index * 2 + 1) % (parts.length - 1), value).join('"'),
        );
      });
    }),
    { numRuns: RUN_COUNT },
  );
});

test("a press-box file with corrupted bytes is applied whole or not at all", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(300),
      fc.uint8Array({ maxLength: 4, max: 140 }),
      async (index, removedCount, insertedBytes) => {
        await expectAllOrNothing(() => {
          const bytes = [...Buffer.from(buildStatcrewFile({ date: feed.date }))];
          return postStatcrewFile(
            feed.server,
            Buffer.from(bytes.toSpliced(index % bytes.length, removedCount, ...insertedBytes)),
          );
        });
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
