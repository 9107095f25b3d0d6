import type { Conference, Team, TeamDirectory } from "@chalkline/core/schemas/teams";
import type { Sport } from "@chalkline/core/games/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import type { QueryState } from "@/slices/api";
import { useGetTeamDirectoryQuery } from "@/slices/teamDirectory";
import { createTeamLookup } from "@/utils/teamLookup";

export type GetTeam = ReturnType<typeof createTeamLookup>;

interface Teams {
  query: QueryState<TeamDirectory>;
  teams: Team[];
  conferences: Conference[];
  getTeam: GetTeam;
  /** Every season with games, newest first. */
  seasons: number[];
}

/** Seconds for which a newly mounted screen reuses the directory without a request. */
const DIRECTORY_OPTIONS = { refetchOnMountOrArgChange: 60 };

/** The teams and conferences of `season`, which defaults to the latest season with a result. */
export function useTeams(sport: Sport, season?: number): Teams {
  const latestQuery = useGetTeamDirectoryQuery({ sport }, DIRECTORY_OPTIONS);
  const latest = latestQuery.currentData;
  const isOtherSeason = season !== undefined && latest !== undefined && latest.season !== season;
  const seasonQuery = useGetTeamDirectoryQuery(
    isOtherSeason ? { sport, season } : skipToken,
    DIRECTORY_OPTIONS,
  );
  const query = isOtherSeason ? seasonQuery : latestQuery;
  const directory = query.currentData ?? latest;

  const lookups = useMemo(() => {
    const teams = directory?.teams ?? [];
    return {
      teams,
      conferences: directory?.conferences ?? [],
      getTeam: createTeamLookup(teams),
      seasons: directory?.seasons ?? [],
    };
  }, [directory]);

  return { query, ...lookups };
}
