import type { LineScore, Side } from "../../schemas/games";
import type { ResolvedUpdate } from "./trackedGame";

interface Score {
  homeRuns?: number | null;
  awayRuns?: number | null;
}

interface Matchup extends Score {
  homeId: string;
  awayId: string;
  lineScore?: LineScore | null;
}

/** Whether two reports of one game disagree on the home team, as happens at neutral sites. */
export function hasOppositeSides(a: Matchup, b: Matchup): boolean {
  return a.homeId === b.awayId || a.awayId === b.homeId;
}

export function swapRuns<Value extends Score>(value: Value): Value {
  return { ...value, homeRuns: value.awayRuns, awayRuns: value.homeRuns };
}

export function swapSide<Value extends { side: Side }>(value: Value): Value {
  return { ...value, side: value.side === "home" ? "away" : "home" };
}

export function swapTeams<Value extends Matchup>(value: Value): Value {
  const { homeId, awayId, lineScore } = value;
  return {
    ...swapRuns(value),
    homeId: awayId,
    awayId: homeId,
    lineScore: lineScore && { home: lineScore.away, away: lineScore.home },
  };
}

export function swapUpdateSides(update: ResolvedUpdate): ResolvedUpdate {
  return {
    ...swapTeams(update),
    plays: update.plays?.map(swapRuns),
    box: update.box?.map(swapSide),
    roster: update.roster?.map(swapSide),
  };
}
