import { sortBy, sum, sumBy } from "es-toolkit";

import type { PlayUpdate } from "@chalkline/core/schemas/plays";
import type { LineScore, Side } from "@chalkline/core/schemas/games";

import type { XmlElement } from "./xml";

type Score = Record<Side, number>;

export interface HalfInning {
  inning: number;
  side: Side;
  element: XmlElement;
}

/** An empty base has no attribute, so the runners are known only from a play that states its outs. */
function readStateBefore(play: XmlElement): Partial<PlayUpdate> {
  const outsBefore = play.readInteger("outs");
  const runners = ["first", "second", "third"].map((base) => play.readText(base) ?? null);
  return {
    batter: play.readText("batter"),
    pitcher: play.readText("pitcher"),
    ...(outsBefore !== undefined && outsBefore <= 3 && { outsBefore, runnersBefore: runners }),
  };
}

/** Scoring programs record a play's runs in different ways. The most reliable comes first. */
const RUN_COUNTERS: ((play: XmlElement) => number)[] = [
  (play) => play.readInteger("runs") ?? 0,
  (play) =>
    sumBy(
      [...play.listChildren("batter"), ...play.listChildren("runner")],
      (runner) => runner.readInteger("scored") ?? 0,
    ),
];

/**
 * Returns the half inning's runs after each of `plays`. If no way of counting gives `runTotal`,
 * the runs are unknown until the last play, and the scorebook counts them from the text.
 */
function accumulateRuns(plays: XmlElement[], runTotal: number | undefined): (number | null)[] {
  const countings = RUN_COUNTERS.map((countRuns) => plays.map(countRuns));
  const expectedTotal = runTotal ?? countings.map(sum).find((total) => total > 0) ?? null;
  const runCounts = countings.find((counting) => sum(counting) === expectedTotal);
  if (!runCounts) return plays.map((play) => (play === plays.at(-1) ? expectedTotal : null));
  let runs = 0;
  return runCounts.map((runCount) => (runs += runCount));
}

function addRuns(score: Score | null, side: Side, runs: number | null = null): Score | null {
  return score && runs !== null ? { ...score, [side]: score[side] + runs } : null;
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

/** Reads the plays with the state before each, and the score after it where the file has its runs. */
export function readPlays(halfInnings: HalfInning[], lineScore: LineScore): PlayUpdate[] {
  const plays: PlayUpdate[] = [];
  let score: Score | null = { home: 0, away: 0 };
  for (const { inning, side, element } of halfInnings) {
    const playElements = element.listChildren("play");
    const runTotal =
      element.findChild("innsummary")?.readInteger("r") ??
      lineScore[side].innings[inning - 1] ??
      undefined;
    const accumulatedRuns = accumulateRuns(playElements, runTotal);
    playElements.forEach((playElement, index) => {
      const text = playElement.findChild("narrative")?.readText("text");
      if (!text) return;
      const scoreAfter = addRuns(score, side, accumulatedRuns[index]);
      plays.push({
        seq: plays.length + 1,
        inning,
        half: side === "home" ? "bottom" : "top",
        text,
        homeRuns: scoreAfter?.home,
        awayRuns: scoreAfter?.away,
        ...readStateBefore(playElement),
      });
    });
    score = addRuns(score, side, runTotal ?? accumulatedRuns.at(-1));
  }
  return plays;
}
