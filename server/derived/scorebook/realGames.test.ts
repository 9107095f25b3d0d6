import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { postStatcrewFile } from "../../../test/support/games";
import { waitForRecap } from "../../../test/support/recaps";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { startTestServer } from "../../../test/support/testServer";
import { applyGameUpdates } from "../../ingest/games/applyGameUpdates";
import { readContest } from "../../ingest/sources/nationalFeed/readers/contest";
import { readGameDetails } from "../../ingest/sources/nationalFeed/readers/gameDetails";
import { NATIONAL_SOURCE } from "../../ingest/sources/nationalFeed/source";

const UC_DAVIS_FINAL = "tas_bb_final_ucdavis_texas.xml";
const INDIANA_FINAL = "statinput_bb_final_11inn_dh2_indiana_unc.xml";

describe.skipIf(!hasSharedFiles)("real games", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  describe("a national-feed game without innings pitched", () => {
    let gameId;
    beforeAll(async () => {
      const readFile = (name) => readFileSync(getSharedPath("relay-2026", name));
      const { date, info, box } = JSON.parse(gunzipSync(readFile("kansas-games.json.gz"))).find(
        (game) => game.gameId === "6542954",
      );
      const plays = JSON.parse(readFile("kansas-plays-6542954.json"));
      const update = {
        ...readGameDetails(readContest(info), { boxScore: box, plays }),
        sport: "softball",
        date,
        home: "kansas",
        away: "iowa-st",
        updatedAt: new Date().toISOString(),
      };
      [{ gameId }] = await applyGameUpdates(server.context, [update], NATIONAL_SOURCE);
    });

    test("gets its pitching lines and decisions", async () => {
      const { box } = await server.getJson(`/games/${gameId}`);
      const pitchers = box
        .filter((line) => line.type === "pitch")
        .map(({ name, stats, decision }) => [name.split(" ").at(-1), stats.IP, decision]);
      expect(pitchers.sort()).toEqual([
        ["Holtz", "1.2", null],
        ["Mullen", "0.1", null],
        ["Partridge", "5.0", "W"],
        ["Schurman", "2.0", "L"],
      ]);
    });

    test("gets a recap that names the winning pitcher", async () => {
      expect((await waitForRecap(server, gameId)).body).toMatch(/Partridge .* the win/);
    });
  });

  async function postFile(fileName, editXml = (xml) => xml) {
    const xml = readFileSync(getSharedPath("feeds/statcrew", fileName), "utf8");
    const { body } = await postStatcrewFile(server, editXml(xml));
    return server.getJson(`/games/${body.results[0].gameId}`);
  }

  test.each([UC_DAVIS_FINAL, INDIANA_FINAL])(
    "%s without decisions gets no decision but its own",
    async (fileName) => {
      const listDecisions = ({ box }) =>
        box.filter((line) => line.decision).map((line) => `${line.decision} ${line.name}`);
      const reported = listDecisions(await postFile(fileName));
      const counted = listDecisions(
        await postFile(fileName, (xml) => xml.replaceAll(/\s(win|loss|save)="[^"]*"/g, "")),
      );
      expect(counted).not.toEqual([]);
      expect(reported).toEqual(expect.arrayContaining(counted));
    },
  );

  test("a file's state before a play outranks its text", async () => {
    const { plays } = await postFile(UC_DAVIS_FINAL, (xml) =>
      xml.replace(/ singled to left center/, " did something"),
    );
    expect(plays[4]).toMatchObject({ outsBefore: 0, basesBefore: [true, false, false] });
  });

  test("UC Davis has one earned run fewer than its pitchers", async () => {
    expect((await postFile(UC_DAVIS_FINAL)).game.lineScore.away.earnedRunsAllowed).toBe(7);
  });
});
