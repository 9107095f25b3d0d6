import { snakeCase, union } from "es-toolkit";
import { sql } from "kysely";

import type { Scoreboard, ScoreboardQuery } from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/games/sports";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { SerializedJson } from "../../platform/cache/encodedResponse";
import type { Database } from "../../platform/database/schema";

const TIMESTAMP_COLUMNS = ["startTime", "updatedAt"];

/**
 * The fields that are alike in most games are adjacent, so that they compress as one match. This
 * order makes a scoreboard 5 to 10% smaller than the schema's.
 */
const COLUMN_ORDER: typeof GAME_COLUMNS = [
  "bases",
  "outs",
  "updatedAt",
  "gameNumber",
  "dayOrder",
  "series",
  "sport",
  "season",
  "date",
  "scheduledInnings",
  "stage",
  "postseason",
  "bracketNodeId",
  "stakes",
  "hostBatsFirst",
  "neutral",
  "conferenceGame",
  "statusNote",
  "startTime",
  "id",
  "homeRuns",
  "awayRuns",
  "inning",
  "balls",
  "strikes",
  "homeId",
  "awayId",
  "network",
  "pregame",
  "half",
  "status",
];

const GAME_JSON_SELECTION = sql.raw(
  union(COLUMN_ORDER, GAME_COLUMNS)
    .map((name) => {
      const column = snakeCase(name);
      const isoTimestamp = `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
      return `${TIMESTAMP_COLUMNS.includes(name) ? isoTimestamp : column} as "${name}"`;
    })
    .join(", "),
);

/**
 * Returns the JSON of a `Scoreboard`, which PostgreSQL serializes, because on a busy day it reloads
 * too often to parse its rows in this process. Unless `overnightSince` is null, it includes the
 * previous date's games that have been live since that time.
 */
export async function loadScoreboardJson(
  database: Database,
  { sport, date }: ScoreboardQuery,
  overnightSince: Date | null,
): Promise<SerializedJson<Scoreboard>> {
  const { rows } = await sql<{ games: string | null }>`
    select string_agg(row_to_json(game)::text, ',') as games
    from (
      select ${GAME_JSON_SELECTION} from games
      where sport = ${sport}
        and date between ${date}::date - ${overnightSince ? 1 : 0}::integer and ${date}
        and (date = ${date} or status = 'live' or ${overnightSince}::timestamptz <= (
          select (state ->> 'liveEndedAt')::timestamptz from game_feed_states where game_id = games.id
        ))
      order by updated_at, id
    ) as game
  `.execute(database);
  return Buffer.from(`{"games":[${rows[0]?.games ?? ""}]}`) as SerializedJson<Scoreboard>;
}

export async function listGameDates(database: Database, sport: Sport): Promise<string[]> {
  const rows = await database
    .selectFrom("games")
    .select("date")
    .distinct()
    .where("sport", "=", sport)
    .orderBy("date")
    .execute();
  return rows.map((row) => row.date);
}
