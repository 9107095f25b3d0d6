import { pick } from "es-toolkit";

import { buildScorebook } from "@chalkline/core/plays/buildScorebook";

import { isHoldoutGame, readRowsByGame } from "./scorebookGames";

const PITCHING_KEYS = ["outs", "H", "BB", "SO"];
const BATTING_KEYS = ["SO", "BB", "HBP", "SF", "HR"];

/** Pairs each event with the row that the scorer's own program recorded for it. */
function pairPlateAppearances(games) {
  const rows = readRowsByGame("published/baseball-2025-plate-appearances.csv.gz", isHoldoutGame);
  return games
    .filter(({ id }) => rows[id])
    .flatMap((game) => {
      const { events } = buildScorebook(game);
      return rows[game.id].map((row) => [events.find(({ seq }) => seq === Number(row.seq)), row]);
    });
}

/** Cuts the lines of `type` to `keptKeys`, and pairs their filled figures with the original ones. */
function pairLines(games, sport, type, keptKeys) {
  const cutLine = (line) =>
    line.type === type ? { ...line, stats: pick(line.stats, keptKeys) } : line;
  return games
    .filter((game) => game.sport === sport)
    .flatMap((game) => {
      const { lines } = buildScorebook({ ...game, box: game.box.map(cutLine) });
      return game.box.flatMap((line, index) =>
        line.type === type ? [[lines[index].stats, line.stats]] : [],
      );
    });
}

/** Returns pairs of what the scorebook gives for `games` and what their scorers recorded. */
export function collectAccuracySamples(games) {
  return {
    plateAppearances: pairPlateAppearances(games),
    pitchingLines: pairLines(games, "baseball", "pitch", []),
    battingLines: pairLines(games, "softball", "bat", ["AB", "H", "RBI"]),
  };
}

const formatBases = (bases) => bases?.map((isOn, index) => (isOn ? index + 1 : "-")).join("");

/** Each target is the largest percentage of its samples that may be misses. */
export const ACCURACY_TARGETS = [
  {
    label: "Results missed",
    sampleName: "plateAppearances",
    atMost: 0.1,
    isMiss: (event, row) => event.result !== row.result,
  },
  {
    label: "Runs or outs missed",
    sampleName: "plateAppearances",
    atMost: 0.01,
    isMiss: (event, row) =>
      event.runsScored !== Number(row.runs) || event.outsRecorded !== Number(row.outs),
  },
  {
    label: "Outs or bases before the play missed",
    sampleName: "plateAppearances",
    atMost: 0.5,
    isMiss: (event, row) =>
      event.outsBefore !== Number(row.outs_before) ||
      formatBases(event.basesBefore) !== row.bases_before,
  },
  {
    label: "Baseball pitching lines not restored",
    sampleName: "pitchingLines",
    atMost: 3,
    isMiss: (filled, expected) => PITCHING_KEYS.some((key) => filled[key] !== expected[key]),
  },
  {
    label: "Softball batting lines not restored",
    sampleName: "battingLines",
    atMost: 3,
    isMiss: (filled, expected) => BATTING_KEYS.some((key) => filled[key] !== expected[key]),
  },
  {
    label: "Softball batting lines with a wrong figure",
    sampleName: "battingLines",
    atMost: 0.5,
    isMiss: (filled, expected) =>
      BATTING_KEYS.some((key) => filled[key] !== undefined && filled[key] !== expected[key]),
  },
];

export function countMisses(samples, { sampleName, isMiss }) {
  const sampleCount = samples[sampleName].length;
  const missCount = samples[sampleName].filter((pair) => isMiss(...pair)).length;
  return { missCount, sampleCount, percent: (missCount / sampleCount) * 100 };
}
