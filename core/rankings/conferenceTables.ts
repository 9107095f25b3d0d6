import type { Standing } from "../schemas/standings";
import type { Conference, Team, TeamRecord } from "../schemas/teams";
import type { Sport } from "../games/sports";

export interface ConferenceTable extends Conference {
  standings: Standing[];
}

export function getConferenceRecord({ confWins, confLosses, confTies }: Standing): TeamRecord {
  return { wins: confWins, losses: confLosses, ties: confTies };
}

/**
 * Splits `standings` by conference: most teams in the poll first, then best average power rank,
 * with the independents last.
 */
export function buildConferenceTables(
  standings: Standing[],
  directory: {
    sport: Sport;
    conferences: Conference[];
    getTeam: (teamId: string) => Pick<Team, "pollRank" | "powerRank">;
  },
): ConferenceTable[] {
  const { sport, conferences, getTeam } = directory;
  const listMembers = (conferenceId: string | null) =>
    standings.filter((standing) => standing.conferenceId === conferenceId);
  const countPollTeams = (table: ConferenceTable) =>
    table.standings.filter(({ teamId }) => getTeam(teamId).pollRank !== null).length;
  const getAverageRank = (table: ConferenceTable) =>
    table.standings.reduce((sum, { teamId }) => sum + (getTeam(teamId).powerRank ?? 0), 0) /
    table.standings.length;

  const tables = conferences
    .map((conference) => ({ ...conference, standings: listMembers(conference.id) }))
    .filter((table) => table.standings.length > 0)
    .sort(
      (first, second) =>
        countPollTeams(second) - countPollTeams(first) ||
        getAverageRank(first) - getAverageRank(second),
    );
  const independents = listMembers(null);
  if (independents.length === 0) return tables;
  return [...tables, { id: "independents", sport, name: "Independents", standings: independents }];
}

/** The table with `selectedId`, else the first with a followed team, else the first. */
export function chooseConferenceTable(
  tables: ConferenceTable[],
  selectedId: string | undefined,
  followedTeamIds: ReadonlySet<string>,
): ConferenceTable | undefined {
  return (
    tables.find(({ id }) => id === selectedId) ??
    tables.find(({ standings }) => standings.some(({ teamId }) => followedTeamIds.has(teamId))) ??
    tables[0]
  );
}
