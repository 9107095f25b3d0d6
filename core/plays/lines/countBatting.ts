import type { BattingStats } from "../../schemas/stats";
import { isHit, type PlateAppearance } from "../playDetails";
import type { Player, PlayEvent } from "../types";

type Totals = Required<BattingStats>;

function createTotals(): Totals {
  // prettier-ignore
  return {
    AB: 0, R: 0, H: 0, "2B": 0, "3B": 0, HR: 0, RBI: 0,
    BB: 0, IBB: 0, HBP: 0, SO: 0, SF: 0, SH: 0, SB: 0, CS: 0,
  };
}

function addPlateAppearance(totals: Totals, plateAppearance: PlateAppearance): void {
  const { result, sacrifice, rbi, isIntentionalWalk } = plateAppearance;
  if (result === "walk") totals.BB += 1;
  else if (result === "hit_by_pitch") totals.HBP += 1;
  else if (sacrifice === "fly") totals.SF += 1;
  else if (sacrifice === "bunt") totals.SH += 1;
  else if (result !== "interference") totals.AB += 1;

  if (isHit(result)) totals.H += 1;
  if (result === "double") totals["2B"] += 1;
  if (result === "triple") totals["3B"] += 1;
  if (result === "home_run") totals.HR += 1;
  if (result === "strikeout") totals.SO += 1;
  if (isIntentionalWalk) totals.IBB += 1;
  totals.RBI += rbi;
}

/** Counts the line of everyone who batted or ran, in order of appearance. */
export function countBatting(events: PlayEvent[]): Map<Player, BattingStats> {
  const lines = new Map<Player, Totals>();
  for (const { moves, plateAppearance } of events) {
    for (const { runner, from, steps, run } of moves) {
      if (!runner) continue;
      const totals = lines.get(runner) ?? createTotals();
      lines.set(runner, totals);
      if (from === 0 && plateAppearance) addPlateAppearance(totals, plateAppearance);
      if (run) totals.R += 1;
      for (const { cause } of steps) {
        if (cause === "stolen_base") totals.SB += 1;
        if (cause === "caught_stealing") totals.CS += 1;
      }
    }
  }
  return lines;
}

/** The line of a player who neither batted nor ran. */
export const EMPTY_BATTING_STATS: Readonly<BattingStats> = createTotals();
