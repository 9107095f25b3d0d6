import dayjs from "dayjs";
import { sql } from "kysely";

import type { FollowedGames } from "@chalkline/core/schemas/follows";

import type { Database } from "../../platform/database/schema";
import { GAME_COLUMNS } from "../../api/games/queries";

/** Hawaii's offset from UTC: a date is over once it has ended at the westernmost venue. */
const WESTERNMOST_OFFSET_HOURS = 10;
/** A game left live for longer than this without an update is suspended or abandoned. */
const MAX_LIVE_SILENCE_HOURS = 12;

/** Finds each followed team's live game, else its next game, else its latest final. */
export async function listFollowedGames(
  database: Database,
  userId: string,
  now: Date,
): Promise<FollowedGames["games"]> {
  const today = dayjs(now).subtract(WESTERNMOST_OFFSET_HOURS, "hour").toISOString().slice(0, 10);
  const liveCutoff = dayjs(now).subtract(MAX_LIVE_SILENCE_HOURS, "hour").toISOString();

  const rows = await database
    .selectFrom("follows")
    .innerJoinLateral(
      (builder) =>
        builder
          .selectFrom("games")
          .select(GAME_COLUMNS)
          .where(sql<boolean>`follows.target_id in (home_id, away_id)`)
          .where((filter) =>
            filter.or([
              filter("status", "=", "live").and("games.updatedAt", ">", liveCutoff),
              filter("status", "=", "scheduled").and("date", ">=", today),
              filter("status", "=", "final"),
            ]),
          )
          .orderBy(sql`array_position(array['live', 'scheduled', 'final'], status)`)
          // The earliest of the scheduled games, and the latest of the others.
          .orderBy(sql`case when status = 'scheduled' then (date, game_number, start_time) end`)
          .orderBy(sql`(date, game_number, start_time)`, "desc")
          .limit(1)
          .as("game"),
      (join) => join.onTrue(),
    )
    .selectAll("game")
    .select("follows.targetId as teamId")
    .where("follows.userId", "=", userId)
    .where("targetType", "=", "team")
    .orderBy("follows.targetId")
    .execute();
  return rows.map(({ teamId, ...game }) => ({ teamId, game }));
}
