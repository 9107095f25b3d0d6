import { REGULATION_INNINGS, RUN_RULES } from "../../games/sports";
import { getHalfInningIndex, OUTS_PER_HALF_INNING, type HalfInning } from "../halfInnings";
import { hasCaughtUp } from "../state/liveState";
import type { PlayEvent, ReportedGame } from "../types";

function countOuts({ items }: HalfInning<PlayEvent>): number {
  return items.reduce((total, { outsRecorded }) => total + outsRecorded, 0);
}

function countReportedOuts({ box }: ReportedGame): number {
  return box.reduce((total, line) => total + ((line.type === "pitch" && line.stats.outs) || 0), 0);
}

function canBeLastInning(game: ReportedGame, inning: number, lead: number): boolean {
  if (game.inning && inning <= game.inning) return inning === game.inning;
  const runRule = RUN_RULES[game.sport];
  return (
    inning >= (game.scheduledInnings ?? REGULATION_INNINGS[game.sport]) ||
    (inning >= runRule.inning && lead >= runRule.margin)
  );
}

function reachesEndOfGame(game: ReportedGame, last: HalfInning<PlayEvent>): boolean {
  const outCount = getHalfInningIndex(last) * OUTS_PER_HALF_INNING + countOuts(last);
  const reportedOutCount = countReportedOuts(game);
  if (reportedOutCount > 0 && reportedOutCount >= outCount) return reportedOutCount === outCount;

  const homeLead = (game.homeRuns ?? 0) - (game.awayRuns ?? 0);
  if (!canBeLastInning(game, last.inning, Math.abs(homeLead))) return false;
  if (countOuts(last) === OUTS_PER_HALF_INNING) return last.half === "bottom" || homeLead > 0;
  const lastAction = last.items.filter(({ moves }) => moves.length > 0).at(-1);
  return last.half === "bottom" && homeLead > 0 && Boolean(lastAction?.runsScored);
}

/** Whether the plays hold every out of `game` so far. */
export function hasEveryOut(game: ReportedGame, halfInnings: HalfInning<PlayEvent>[]): boolean {
  const last = halfInnings.at(-1);
  const lastEvent = last?.items.at(-1);
  if (!last || !lastEvent || getHalfInningIndex(last) !== halfInnings.length - 1) return false;
  const isComplete = (halfInning: HalfInning<PlayEvent>) =>
    countOuts(halfInning) === OUTS_PER_HALF_INNING;
  if (!halfInnings.slice(0, -1).every(isComplete) || countOuts(last) > OUTS_PER_HALF_INNING) {
    return false;
  }
  if (game.status === "final") return reachesEndOfGame(game, last);
  return hasCaughtUp(game, { ...lastEvent, outsAfter: countOuts(last) });
}

/** A final's last substitutions and notes can be filed under a half inning that was never played. */
export function omitUnplayedHalfInning(game: ReportedGame, halfInnings: HalfInning<PlayEvent>[]) {
  const isPlayed = halfInnings
    .at(-1)
    ?.items.some(({ moves, runsScored }) => moves.length > 0 || runsScored > 0);
  return game.status === "final" && !isPlayed ? halfInnings.slice(0, -1) : halfInnings;
}
