import { readFileSync } from "node:fs";

import { omit, pick } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";

import { readBoxScore } from "../../server/ingest/sources/nationalFeed/readers/boxScore";
import { readPlays } from "../../server/ingest/sources/nationalFeed/readers/plays";
import { readStatcrewFile } from "../../server/ingest/sources/pressBox/readStatcrewFile";
import { readRelayJson } from "../../test/support/relaySeason";
import {
  ACCURACY_TARGETS,
  collectAccuracySamples,
  countMisses,
} from "../../test/support/scorebookAccuracy";
import { readRealGames } from "../../test/support/scorebookGames";
import { getSharedPath, hasSharedFiles } from "../../test/support/sharedFiles";
import { SPORTS } from "../games/sports";
import { buildScorebook } from "./buildScorebook";

describe.skipIf(!hasSharedFiles)("the holdout fifth of the real games", () => {
  let samples;
  beforeAll(() => {
    samples = collectAccuracySamples(SPORTS.flatMap((sport) => readRealGames(sport)));
  });

  test.each(ACCURACY_TARGETS)("$label: at most $atMost%", (target) => {
    expect(countMisses(samples, target).percent).toBeLessThanOrEqual(target.atMost);
  });
});

const addPlayerIds = (box) => box.map((line) => ({ ...line, playerId: line.name }));

describe
  .skipIf(!hasSharedFiles)
  .each(["tas_bb_final_ucdavis_texas.xml", "statinput_bb_final_11inn_dh2_indiana_unc.xml"])(
  "%s",
  (fileName) => {
    function readGame() {
      const xml = readFileSync(getSharedPath("feeds/statcrew", fileName), "utf8");
      const game = readStatcrewFile(xml, { sport: "baseball", receivedAt: new Date() });
      return { ...game, box: addPlayerIds(game.box) };
    }

    function listPitchingLines(lines) {
      return lines
        .filter(({ type }) => type === "pitch")
        .map(({ name, decision, stats }) => ({ name, decision, ...omit(stats, ["NP"]) }));
    }

    test("gives its own pitching lines and decisions", () => {
      const game = readGame();
      const box = game.box.map((line) => ({ ...line, stats: {}, decision: null }));
      const { lines } = buildScorebook({ ...game, box });
      expect(listPitchingLines(lines)).toEqual(listPitchingLines(game.box));
    });

    test("gives the same state from its text alone as its scoring program states", () => {
      const game = readGame();
      const listStates = (plays) =>
        buildScorebook({ ...game, plays })
          .events.filter(({ result }) => result)
          .map((event) => pick(event, ["outsBefore", "runnersBefore", "batter", "pitcher"]));
      const textPlays = game.plays.map((play) => pick(play, ["seq", "inning", "half", "text"]));
      expect(listStates(textPlays)).toEqual(listStates(game.plays));
    });
  },
);

test.skipIf(!hasSharedFiles)("a national feed box without innings gets pitching lines", () => {
  const { box } = readRelayJson("kansas-games.json.gz").find(({ gameId }) => gameId === "6542954");
  const score = { home: 12, away: 2 };
  const { lines } = buildScorebook({
    sport: "softball",
    status: "final",
    homeRuns: score.home,
    awayRuns: score.away,
    box: addPlayerIds(readBoxScore(box, score).box),
    plays: readPlays(readRelayJson("kansas-plays-6542954.json"), score),
  });
  const summaries = lines
    .filter(({ type }) => type === "pitch")
    .map(({ name, stats, decision }) => [name.split(" ").at(-1), stats.outs, decision ?? null]);
  expect(summaries.sort()).toEqual([
    ["Holtz", 5, null],
    ["Mullen", 1, null],
    ["Partridge", 15, "W"],
    ["Schurman", 6, "L"],
  ]);
});
