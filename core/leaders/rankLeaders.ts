import { compareText } from "../format/compareText";
import { isLowestFirst, isRankedValue, type LeaderStat, parseLeaderStat } from "./leaderStats";

interface Candidate {
  name: string;
  teamId: string;
  value: number;
}

/**
 * The first `limit` of `candidates`, and how many others tie the last of them. Ties share a rank
 * and are listed by name.
 */
export function rankLeaders<Item extends Candidate>(
  candidates: Item[],
  stat: LeaderStat,
  limit: number,
) {
  const direction = isLowestFirst(parseLeaderStat(stat).key) ? 1 : -1;
  const ranked = candidates.filter(({ value }) => isRankedValue(stat, value));
  // Numbers sort far faster than candidates, of which only those up to the cutoff are needed.
  const cutoff = new Float64Array(ranked.map(({ value }) => direction * value)).sort()[limit - 1];
  const sorted = ranked
    .filter(({ value }) => direction * value <= (cutoff ?? Infinity))
    .sort(
      (first, second) =>
        direction * (first.value - second.value) ||
        compareText(first.name, second.name) ||
        compareText(first.teamId, second.teamId),
    );
  const values = sorted.map(({ value }) => value);
  return {
    leaders: sorted
      .slice(0, limit)
      .map((leader) => ({ rank: values.indexOf(leader.value) + 1, ...leader })),
    moreTiedCount: values.slice(limit).filter((value) => value === values[limit - 1]).length,
  };
}
