import type { PitchingStats } from "../../schemas/stats";
import { isHit } from "../playDetails";
import type { Player, PlayEvent } from "../types";

export interface ReportedPitcher {
  player: Player;
  stats: PitchingStats;
}

function agreesWithLine(plateAppearances: PlayEvent[], { H, BB, SO }: PitchingStats): boolean {
  const results = plateAppearances.map(({ result }) => result);
  return (
    (H === undefined || H === results.filter(isHit).length) &&
    (BB === undefined || BB === results.filter((result) => result === "walk").length) &&
    (SO === undefined || SO === results.filter((result) => result === "strikeout").length)
  );
}

/**
 * Returns the pitcher of each of `events`, told from the box score alone. Each turn goes to the first
 * unused pitcher whose line agrees with the next batters. Once none does, the rest are null.
 */
export function splitByBattersFaced(events: PlayEvent[], pitchers: ReportedPitcher[]) {
  const plateAppearances = events.filter((event) => event.result);
  const unused = new Set(pitchers.filter(({ stats }) => stats.BF));
  const pitcherByBatter: Player[] = [];
  while (pitcherByBatter.length < plateAppearances.length) {
    const start = pitcherByBatter.length;
    const listBatters = ({ BF = 0 }: PitchingStats) => plateAppearances.slice(start, start + BF);
    const isLast = unused.size === 1 && pitchers.every(({ stats }) => stats.BF !== undefined);
    const next = [...unused].find(
      ({ stats }) => isLast || agreesWithLine(listBatters(stats), stats),
    );
    if (!next) break;
    unused.delete(next);
    pitcherByBatter.push(...listBatters(next.stats).map(() => next.player));
  }

  // The last pitcher also threw to a batter whose plate appearance has not ended.
  const lastPitcher = pitcherByBatter[plateAppearances.length - 1];
  if (lastPitcher && unused.size === 0) pitcherByBatter.push(lastPitcher);
  let batterIndex = 0;
  return events.map(({ result }) => pitcherByBatter[result ? batterIndex++ : batterIndex] ?? null);
}
