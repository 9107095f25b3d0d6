import { compareText } from "../format/compareText";
import { buildSearchKey } from "../search/searchKey";
import { getWeekNumber } from "./weeks";

export interface Poll {
  name: string;
  date: string;
  /** Ranks may tie or skip. */
  ranks: { teamId: string; rank: number }[];
}

interface PollRanking {
  pollName: string;
  week: number;
  date: string;
  teamId: string;
  rank: number;
  prevRank: number | null;
}

/**
 * Numbers a season's `polls` by week. Movement is against the last poll of the same name from an
 * earlier week, because the ranks of two different panels are not comparable.
 */
export function calculatePollRankings(polls: Poll[]): PollRanking[] {
  const newestFirst = [...polls].sort((first, second) => compareText(second.date, first.date));
  const firstDate = newestFirst.at(-1)?.date;
  if (!firstDate) return [];

  const weeks = newestFirst.map((poll) => ({ ...poll, week: getWeekNumber(poll.date, firstDate) }));
  return weeks.flatMap(({ name, week, date, ranks }) => {
    const previousPoll = weeks.find(
      (poll) => poll.week < week && buildSearchKey(poll.name) === buildSearchKey(name),
    );
    return ranks.map(({ teamId, rank }) => {
      const prevRank = previousPoll?.ranks.find((row) => row.teamId === teamId)?.rank ?? null;
      return { pollName: name, week, date, teamId, rank, prevRank };
    });
  });
}
