import { expect, test } from "vitest";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import { postStatcrewFile } from "../../../../test/support/games";
import { buildStatcrewFile } from "../../../../test/support/statcrewFiles";
import { MAX_XML_BYTES } from "./xmlBodies";

const feed = useFeedFixture();
const FILE = buildStatcrewFile();

async function postFile(options, query) {
  const { body } = await postStatcrewFile(
    feed.server,
    buildStatcrewFile({ date: feed.date, ...options }),
    query,
  );
  return body.results[0];
}

test("a file updates the scheduled game and keeps its start time", async () => {
  const startTime = feed.buildTime("19:00");
  const scheduled = await feed.applyGame("import", { status: "scheduled", startTime });
  await postFile();
  expect(await feed.getGame(scheduled)).toMatchObject({ status: "live", startTime });
});

test("a file with an older updatedAt is stale", async () => {
  await postFile({}, { updatedAt: feed.buildTime("20:10") });
  expect((await postFile({}, { updatedAt: feed.buildTime("20:09") })).outcome).toBe("stale");
});

test("a doubleheader without dhgame is told apart by its start times", async () => {
  const first = { venue: 'start="12:00 PM"', status: 'complete="Y"' };
  await postFile(first);
  await postFile({ venue: 'start="3:40 pm"' });
  await postFile(first);
  expect(await feed.listGames()).toMatchObject([{ status: "final" }, { status: "live" }]);
});

test("editing the start time of a live game does not make a second game", async () => {
  await postFile({ venue: 'start="1:00 PM"' });
  await postFile({ venue: 'start="3:15 PM"' });
  expect(await feed.listGames()).toHaveLength(1);
});

test("a file saved on Windows with a byte-order mark is read", async () => {
  const { body } = await postStatcrewFile(feed.server, `\uFEFF${FILE.replaceAll("\n", "\r\n")}`);
  expect(body.results).toMatchObject([{ outcome: "applied" }]);
});

test.each([
  ["is half written", FILE.slice(0, FILE.length / 2), 400, "incomplete or malformed"],
  ["lacks its closing tag", FILE.replace("</bsgame>", ""), 400, "incomplete or malformed"],
  ["is empty", "", 400, "incomplete or malformed"],
  [
    "declares an entity",
    FILE.replace("<bsgame", '<!DOCTYPE bsgame [<!ENTITY a "b">]><bsgame'),
    400,
    "entity declarations",
  ],
  [
    "nests deeply",
    FILE.replace("<plays>", `${"<a>".repeat(5000)}${"</a>".repeat(5000)}<plays>`),
    400,
    "nested",
  ],
  ["is of another sport", "<fbgame/>", 400, "<bsgame>"],
  ["has one team", FILE.replace('vh="H" name', "name"), 400, '<team vh="H">'],
  ["has an impossible date", buildStatcrewFile({ date: "2/30/2025" }), 400, "venue@date"],
  ["has a word for a number", FILE.replace('ab="2"', 'ab="two"'), 400, "hitting@ab"],
  ["is not UTF-8", Buffer.from(FILE, "latin1"), 400, "UTF-8"],
  ["is too large", FILE + " ".repeat(MAX_XML_BYTES), 413, "1024 KB"],
])("a file that %s is rejected and changes nothing", async (_name, xml, status, message) => {
  const checksum = await feed.hashStoredData();
  expect(await postStatcrewFile(feed.server, xml)).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(message) } },
  });
  expect(await feed.hashStoredData()).toEqual(checksum);
});
