import { EMPTY_RECORD } from "@chalkline/core/games/results";
import type { Team } from "@chalkline/core/schemas/teams";
import { getTeamSport } from "@chalkline/core/games/sports";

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
    record: EMPTY_RECORD,
    pollRank: null,
    powerRank: null,
  };
}

/** Looks up teams by id. A team that is not in `teams` gets a name made from its id. */
export function createTeamLookup(teams: readonly Team[]): (teamId: string) => Team {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  return (teamId) => teamsById.get(teamId) ?? buildUnlistedTeam(teamId);
}
