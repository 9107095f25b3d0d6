import { sortBy, sum, sumBy } from "es-toolkit";

import { countRunsInText } from "@chalkline/core/plays/playRuns";
import type { PlayUpdate } from "@chalkline/core/schemas/plays";
import type { LineScore, Side } from "@chalkline/core/schemas/games";

import type { XmlElement } from "./xml";

export interface HalfInning {
  inning: number;
  side: Side;
  element: XmlElement;
}

function readNarrative(play: XmlElement): string | undefined {
  return play.findChild("narrative")?.readText("text");
}

/** Scoring programs record a play's runs in different ways. The most reliable comes first. */
const RUN_COUNTERS: ((play: XmlElement) => number)[] = [
  (play) => play.readInteger("runs") ?? 0,
  (play) =>
    sumBy(
      [...play.listChildren("batter"), ...play.listChildren("runner")],
      (runner) => runner.readInteger("scored") ?? 0,
    ),
  (play) => countRunsInText(readNarrative(play) ?? ""),
];

/**
 * Returns the half inning's runs after each of `plays`. If no way of counting gives `runTotal`,
 * the runs are unknown until the last play.
 */
function accumulateRuns(plays: XmlElement[], runTotal: number | undefined): (number | null)[] {
  const countings = RUN_COUNTERS.map((countRuns) => plays.map(countRuns));
  const expectedTotal = runTotal ?? countings.map(sum).find((total) => total > 0) ?? 0;
  const runCounts = countings.find((counting) => sum(counting) === expectedTotal);
  if (!runCounts) return plays.map((play) => (play === plays.at(-1) ? expectedTotal : null));
  let runs = 0;
  return runCounts.map((runCount) => (runs += runCount));
}

export function listHalfInnings(game: XmlElement): HalfInning[] {
  const halfInnings = (game.findChild("plays")?.listChildren("inning") ?? []).flatMap((inning) =>
    inning.listChildren("batting").map((element): HalfInning => ({
      inning: inning.readInteger("number") ?? 0,
      side: element.readText("vh") === "H" ? "home" : "away",
      element,
    })),
  );
  return sortBy(halfInnings, ["inning", "side"]);
}

/** Reads the plays and gives each the score after it, which files do not record. */
export function readPlays(halfInnings: HalfInning[], lineScore: LineScore): PlayUpdate[] {
  const plays: PlayUpdate[] = [];
  const score = { home: 0, away: 0 };
  for (const { inning, side, element } of halfInnings) {
    const playElements = element.listChildren("play");
    const runTotal =
      element.findChild("innsummary")?.readInteger("r") ??
      lineScore[side].innings[inning - 1] ??
      undefined;
    const accumulatedRuns = accumulateRuns(playElements, runTotal);
    playElements.forEach((playElement, index) => {
      const text = readNarrative(playElement);
      if (!text) return;
      const runs = accumulatedRuns[index] ?? null;
      const scoreAfter = runs === null ? null : { ...score, [side]: score[side] + runs };
      plays.push({
        seq: plays.length + 1,
        inning,
        half: side === "home" ? "bottom" : "top",
        text,
        homeRuns: scoreAfter?.home,
        awayRuns: scoreAfter?.away,
      });
    });
    score[side] += runTotal ?? accumulatedRuns.at(-1) ?? 0;
  }
  return plays;
}
