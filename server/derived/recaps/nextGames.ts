import { sql, type RawBuilder } from "kysely";

import type { GameStatus, Side } from "@chalkline/core/schemas/games";

import type { Database } from "../../platform/database/schema";
import type { GameRow } from "../../ingest/games/tables";
import type { NextGame } from "./writer/recapInput";

const ON_SCHEDULE_STATUSES: GameStatus[] = ["scheduled", "live", "final"];

export function isOnSchedule({ status }: GameRow): boolean {
  return ON_SCHEDULE_STATUSES.includes(status);
}

/**
 * Selects the game that follows a row of `games` for the team on `side`. A final on the same date
 * counts only if its game number or start time shows that it came later.
 */
export function selectNextGame(side: Side): RawBuilder<NextGame | null> {
  const teamId = sql.ref(`games.${side}Id`);
  return sql`(
    select json_build_object(
      'gameId', next.id,
      'date', next.date,
      'opponentName', (
        select name from teams
        where id = case when next.home_id = ${teamId} then next.away_id else next.home_id end
      ),
      'site', case when next.neutral then 'neutral' when next.home_id = ${teamId} then 'home' else 'away' end
    )
    from games next
    where (next.home_id = ${teamId} or next.away_id = ${teamId})
      and next.season >= games.season and next.status = any(${ON_SCHEDULE_STATUSES})
      and (next.date > games.date or (next.date = games.date and (
        next.status <> 'final' or next.game_number > games.game_number or next.start_time > games.start_time
      )))
    order by next.date, next.game_number, next.start_time, next.id
    limit 1
  )`;
}

/**
 * Lists the started games that may have one of `games` as their next game: each team's games from
 * its last date before the earliest of `games` up to the latest.
 */
export async function listPrecedingGameIds(
  database: Database,
  games: GameRow[],
): Promise<string[]> {
  if (games.length === 0) return [];
  const teamIds = games.flatMap(({ homeId, awayId }) => [homeId, awayId]);
  const dates = games.flatMap(({ date }) => [date, date]);
  const { rows } = await sql<{ id: string }>`
    with changed as (
      select team_id, min(date) as first_date, max(date) as last_date
      from unnest(${teamIds}::text[], ${dates}::date[]) as slot (team_id, date)
      group by team_id
    ), candidates as (
      select id, status, date,
        coalesce(max(date) filter (where date < first_date) over (partition by team_id), first_date) as from_date
      from (
        select id, status, date, home_id as team_id from games
        union all
        select id, status, date, away_id from games
      ) team_games
      join changed using (team_id)
      where date <= last_date and status = any(${ON_SCHEDULE_STATUSES})
    )
    select distinct id from candidates where date >= from_date and status <> 'scheduled'
  `.execute(database);
  return rows.map(({ id }) => id);
}
