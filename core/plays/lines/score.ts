import type { LineScore } from "../../schemas/games";
import { getBattingSide, getFieldingSide, type HalfInning } from "../halfInnings";
import { isHit } from "../playDetails";
import type { PlayEvent, ReportedGame } from "../types";
import type { Coverage } from "./coverage";

/** Gives an unreadable play the runs by which the reported score rose. */
function addReportedRuns(events: PlayEvent[]): void {
  const runs = { away: 0, home: 0 };
  for (const event of events) {
    const side = getBattingSide(event.half);
    const reportedRuns = side === "home" ? event.homeRuns : event.awayRuns;
    if (event.kind === "unreadable" && reportedRuns !== null) {
      event.runsScored = Math.max(reportedRuns - runs[side], 0);
    }
    runs[side] = reportedRuns ?? runs[side] + event.runsScored;
  }
}

function countRuns(events: PlayEvent[]) {
  const totals = { away: 0, home: 0 };
  for (const { half, runsScored } of events) totals[getBattingSide(half)] += runsScored;
  return totals;
}

export function exceedsScore(game: ReportedGame, events: PlayEvent[]): boolean {
  const { away, home } = countRuns(events);
  return away > (game.awayRuns ?? 0) || home > (game.homeRuns ?? 0);
}

/** If the runs in `events` add up to the score of `game`, gives each its score and returns true. */
export function fillRunningScore(game: ReportedGame, events: PlayEvent[]): boolean {
  if (events[0]?.inning === 1) addReportedRuns(events);
  const totals = countRuns(events);
  if (events.length === 0 || totals.away !== game.awayRuns || totals.home !== game.homeRuns) {
    return false;
  }

  const runs = { away: 0, home: 0 };
  for (const event of events) {
    runs[getBattingSide(event.half)] += event.runsScored;
    event.awayRuns ??= runs.away;
    event.homeRuns ??= runs.home;
  }
  return true;
}

export function buildLineScore(
  halfInnings: HalfInning<PlayEvent>[],
  coverage: Coverage,
): LineScore {
  const createRow = () => ({ innings: [] as (number | null)[], hits: 0, errors: 0 });
  const rows = { away: createRow(), home: createRow() };
  for (const { inning, half, items } of halfInnings) {
    const offense = rows[getBattingSide(half)];
    while (offense.innings.length < inning - 1) offense.innings.push(null);
    offense.innings.push(items.reduce((total, { runsScored }) => total + runsScored, 0));
    for (const { result, errors } of items) {
      if (isHit(result)) offense.hits += 1;
      rows[getFieldingSide(half)].errors += errors.length;
    }
  }
  if (coverage.hasEveryOut && !coverage.isAbridged) return rows;
  const unknownTotals = { hits: null, errors: null };
  return { away: { ...rows.away, ...unknownTotals }, home: { ...rows.home, ...unknownTotals } };
}
