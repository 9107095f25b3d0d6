interface SeasonTeam {
  season: number;
  teamId: string;
}

/** The latest season in which two players were on different teams, and so are likely two people. */
export function findTwoTeamSeason(first: SeasonTeam[], second: SeasonTeam[]): number | undefined {
  const listTeamIds = (entries: SeasonTeam[], season: number) =>
    entries.filter((entry) => entry.season === season).map((entry) => entry.teamId);
  const seasons = first
    .map((entry) => entry.season)
    .filter((season) => {
      const teamIds = listTeamIds(second, season);
      return teamIds.length > 0 && !listTeamIds(first, season).some((id) => teamIds.includes(id));
    });
  return seasons.length > 0 ? Math.max(...seasons) : undefined;
}
