import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import type { RankingList } from "@chalkline/core/schemas/rankings";
import { findOffseason, type Offseason } from "@chalkline/core/seasons/offseason";
import { skipToken } from "@reduxjs/toolkit/query";

import { useGetRankingsQuery } from "@/slices/rankings";
import { useGetTournamentSummaryQuery } from "@/slices/tournament";

export interface OffseasonDetails extends Offseason {
  /** The latest season with games before `nextSeason`. */
  previousSeason: number;
  /** The champion of `previousSeason`. */
  championId: string | null;
  /** The preseason poll, or else the previous season's last. */
  poll: RankingList | null;
}

function useChampionId(sport: Sport, season: number | undefined): string | null {
  const query = useGetTournamentSummaryQuery(season === undefined ? skipToken : { sport, season });
  return query.currentData?.championId ?? null;
}

function usePoll(sport: Sport, season: number | undefined): RankingList | null {
  const { currentData } = useGetRankingsQuery(
    season === undefined ? skipToken : { sport, season, system: "poll" },
  );
  return currentData?.rankings.length ? currentData : null;
}

/** Returns `null` within a season, and where nothing is known of the seasons around `date`. */
export function useOffseason(
  sport: Sport,
  date: string,
  gameDates: readonly string[] | undefined,
): OffseasonDetails | null {
  const hasChampion = useChampionId(sport, getSeasonOfDate(date)) !== null;
  const offseason = gameDates ? findOffseason(gameDates, date, hasChampion) : null;
  const previousSeason = gameDates
    ?.map(getSeasonOfDate)
    .filter((season) => offseason && season < offseason.nextSeason)
    .at(-1);
  const championId = useChampionId(sport, previousSeason);
  const preseasonPoll = usePoll(sport, offseason?.nextSeason);
  const previousPoll = usePoll(sport, previousSeason);

  const poll = preseasonPoll ?? previousPoll;
  if (!offseason || !(offseason.opening || championId || poll)) return null;
  return {
    ...offseason,
    previousSeason: previousSeason ?? offseason.nextSeason - 1,
    championId,
    poll,
  };
}
