import { sql } from "kysely";

import type { MappedName, UnknownTeam } from "@chalkline/core/schemas/corrections";
import type { Sport } from "@chalkline/core/games/sports";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

/** Lists the teams outside Division I that have games, the most recently seen first. */
export async function listUnknownTeams(database: Database, sport: Sport): Promise<UnknownTeam[]> {
  const { rows } = await sql<UnknownTeam>`
    select teams.id, teams.name, latest.*, confirmed.team_id is not null as is_confirmed
    from teams
    left join confirmed_opponents confirmed on confirmed.team_id = teams.id
    cross join lateral (
      select
        count(*) over () as game_count,
        date as latest_date,
        case when home_id = teams.id then away_id else home_id end as latest_opponent_id
      from games
      where teams.id in (home_id, away_id)
      order by date desc
      limit 1
    ) latest
    where teams.sport = ${sport} and not teams.division_one
    order by latest_date desc, teams.name
  `.execute(database);
  return rows;
}

export function listMappedNames(database: Database, sport: Sport): Promise<MappedName[]> {
  return database
    .selectFrom("teamMappings")
    .select(["fromId as id", "name", "toId as teamId", "movedGameCount", "mappedAt"])
    .where("sport", "=", sport)
    .orderBy("mappedAt", "desc")
    .execute();
}

export function requireUnknownTeam(database: Database, teamId: string) {
  return database
    .selectFrom("teams")
    .select("sport")
    .where("id", "=", teamId)
    .where("divisionOne", "=", false)
    .executeTakeFirstOrThrow(() => createNotFoundError("team name"));
}

export async function confirmOpponent(database: Database, teamId: string): Promise<void> {
  await requireUnknownTeam(database, teamId);
  await insertMissingRows(database, "confirmedOpponents", [{ teamId }]);
}
