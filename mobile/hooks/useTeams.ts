import type { Conference, Team, TeamDirectory } from "@chalkline/core/schemas/teams";
import { getTeamSport, type Sport } from "@chalkline/core/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import type { QueryState } from "@/slices/api";
import { useGetTeamDirectoryQuery } from "@/slices/teamDirectory";

export type GetTeam = (teamId: string) => Team;

interface Teams {
  query: QueryState<TeamDirectory>;
  teams: Team[];
  conferences: Conference[];
  /** Falls back on a name made from `teamId` while the directory lacks the team. */
  getTeam: GetTeam;
}

/** Seconds for which a newly mounted screen reuses the directory without a request. */
const DIRECTORY_OPTIONS = { refetchOnMountOrArgChange: 60 };

function buildUnlistedTeam(id: string): Team {
  const words = id.split("-").slice(1);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(" ");
  return {
    id,
    sport: getTeamSport(id),
    name,
    short: name,
    abbreviation: name.slice(0, 3).toUpperCase(),
    nickname: null,
    conferenceId: null,
    logoUrl: null,
    primaryColor: null,
    secondaryColor: null,
    divisionOne: false,
    record: { wins: 0, losses: 0, ties: 0 },
    pollRank: null,
    powerRank: null,
  };
}

/** The teams and conferences of `season`, which defaults to the latest season with games. */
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
    const teamsById = new Map(teams.map((team) => [team.id, team]));
    const getTeam: GetTeam = (teamId) => teamsById.get(teamId) ?? buildUnlistedTeam(teamId);
    return { teams, conferences: directory?.conferences ?? [], getTeam };
  }, [directory]);

  return { query, ...lookups };
}
