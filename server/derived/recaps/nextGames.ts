import { sql } from "kysely";

import { comparePlayingOrder, PLAYING_ORDER_FIELDS } from "@chalkline/core/games/playingOrder";
import { getSite } from "@chalkline/core/rankings/sites";
import type { Game, GameStatus } from "@chalkline/core/schemas/games";
import { hasTeam } from "@chalkline/core/seasons/gameGroups";

import type { Database } from "../../platform/database/schema";
import type { GameRow } from "../../ingest/games/tables";
import type { NextGame } from "./writer/recapInput";

const ON_SCHEDULE_STATUSES: GameStatus[] = ["scheduled", "live", "final"];

export function isOnSchedule({ status }: GameRow): boolean {
  return ON_SCHEDULE_STATUSES.includes(status);
}

/** Lists the games of the teams in `finals` from the earliest final's date on, in playing order. */
export async function loadLaterSchedule(database: Database, finals: Game[]) {
  const [firstDate] = finals.map((game) => game.date).sort();
  if (!firstDate) return [];
  const teamIds = sql<string>`any(${finals.flatMap((game) => [game.homeId, game.awayId])})`;
  const games = await database
    .selectFrom("games")
    .select(PLAYING_ORDER_FIELDS)
    .select(["id as gameId", "status", "neutral", "hostBatsFirst", "stakes"])
    .select([
      sql<string>`(select name from teams where id = home_id)`.as("homeName"),
      sql<string>`(select name from teams where id = away_id)`.as("awayName"),
    ])
    .where((where) => where("homeId", "=", teamIds).or("awayId", "=", teamIds))
    .where("date", ">=", firstDate)
    .where("status", "in", ON_SCHEDULE_STATUSES)
    .execute();
  return games.filter(({ stakes }) => stakes?.necessity !== "not_needed").sort(comparePlayingOrder);
}

/** A game on the same date that has not ended comes later, whatever the playing order says. */
export function findNextGame(
  schedule: Awaited<ReturnType<typeof loadLaterSchedule>>,
  finalId: string,
  teamId: string,
): NextGame | null {
  const games = schedule.filter((game) => hasTeam(game, teamId));
  const finalIndex = games.findIndex((game) => game.gameId === finalId);
  const next = games.find(
    (game, index) =>
      index > finalIndex || (game.date === games[finalIndex]?.date && game.status !== "final"),
  );
  if (!next) return null;
  return {
    gameId: next.gameId,
    date: next.date,
    opponentName: next.homeId === teamId ? next.awayName : next.homeName,
    site: getSite(next, teamId),
    event: next.stakes?.event ?? null,
  };
}

/**
 * Lists the started games that may have one of `games` as their next game: each team's games from
 * its last date before the earliest of `games` up to the latest.
 */
export async function listPrecedingGameIds(
  database: Database,
  games: Pick<Game, "date" | "homeId" | "awayId">[],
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
