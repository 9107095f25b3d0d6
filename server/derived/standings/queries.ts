import { keyBy } from "es-toolkit";

import { calculateConferencePosition } from "@chalkline/core/rankings/conferenceRace";
import type { ConferencePosition, Standing } from "@chalkline/core/schemas/standings";
import { buildStanding, compareStandings } from "@chalkline/core/rankings/standings";

import type { Database } from "../../platform/database/schema";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";

/** Selects the stored standings, which cover the teams that have played a final. */
export function selectStandings(database: Database, { sport, season }: SportSeason) {
  return database
    .selectFrom("standings")
    .select(["teamId", "wins", "losses", "ties", "streak"])
    .select(["confWins", "confLosses", "confTies", "confPct"])
    .where("sport", "=", sport)
    .where("season", "=", season);
}

/** The standings of every Division I team, or of one conference's, in table order. */
export async function findStandings(
  database: Database,
  scope: SportSeason,
  conferenceId?: string,
): Promise<Standing[]> {
  const [teams, standings] = await Promise.all([
    selectSeasonTeams(database, scope).execute(),
    selectStandings(database, scope).execute(),
  ]);
  const standingsByTeam = keyBy(standings, (row) => row.teamId);
  return teams
    .filter((team) => team.divisionOne && (!conferenceId || team.conferenceId === conferenceId))
    .map((team) => ({
      ...(standingsByTeam[team.id] ?? buildStanding(team.id, [])),
      season: scope.season,
      conferenceId: team.conferenceId,
    }))
    .sort(compareStandings);
}

export async function findTeamStanding(
  database: Database,
  scope: SportSeason,
  { id, conferenceId }: { id: string; conferenceId: string | null },
): Promise<Standing> {
  const stored = await selectStandings(database, scope).where("teamId", "=", id).executeTakeFirst();
  return { ...(stored ?? buildStanding(id, [])), season: scope.season, conferenceId };
}

export async function findConferencePosition(
  database: Database,
  scope: SportSeason,
  { id, conferenceId }: { id: string; conferenceId: string | null },
): Promise<ConferencePosition | null> {
  if (conferenceId === null) return null;
  return calculateConferencePosition(await findStandings(database, scope, conferenceId), id);
}
