import { gzipSync } from "node:zlib";

import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { dumpTables, importContents, SEASON_FILES } from "../../../../test/support/imports";
import { startTestServer } from "../../../../test/support/testServer";

const RUN_COUNT = 25;
const TABLES = ["teams", "players", "games", "box_lines", "game_plays", "bracket_openers"];
const AWKWARD_TEXTS = [
  ...["", '"', ",", ";", "\n", "\r", "\0", "\uFEFF", "...", "é", "😀", "__proto__", "constructor"],
  ...["-1", "1e99", "2147483648", "0.5", "NaN", "0000-00-00", "99999", "texas", "x".repeat(5000)],
];

let server;
beforeAll(async () => {
  server = await startTestServer();
  await importContents(server, SEASON_FILES);
  return server.stop;
});

const editArbitrary = fc.record({
  index: fc.nat(500),
  text: fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: "binary" })),
});

/** Replaces some of the cells and separators of `contents`. */
function applyEdits(contents, edits) {
  const tokens = contents.split(/([,\n])/);
  for (const { index, text } of edits) tokens[index % tokens.length] = text;
  return tokens.join("");
}

async function expectNoCrashOrPartialWrite(files) {
  const tablesBefore = await dumpTables(server, TABLES);
  const problems = await importContents(server, files);
  expect(problems.filter(({ cause }) => !cause)).toEqual([]);
  if (problems.some(({ line }) => line === null)) {
    expect(await dumpTables(server, TABLES)).toEqual(tablesBefore);
  }
}

test.each(Object.keys(SEASON_FILES))(
  "a mangled %s is imported or rejected with a cause",
  async (name) => {
    const property = fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
      (edits) => expectNoCrashOrPartialWrite({ [name]: applyEdits(SEASON_FILES[name], edits) }),
    );
    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);

test("a corrupted archive is imported or rejected with a cause", async () => {
  const property = fc.asyncProperty(fc.nat(), fc.nat(255), (index, byte) => {
    const archive = gzipSync(SEASON_FILES["batting.csv"]);
    archive[index % archive.length] = byte;
    return expectNoCrashOrPartialWrite({ "batting.csv.gz": archive });
  });
  await fc.assert(property, { numRuns: RUN_COUNT });
});
