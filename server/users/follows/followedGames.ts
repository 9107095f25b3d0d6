import { partition, sortBy, uniqBy } from "es-toolkit";
import { sql } from "kysely";

import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import type { FollowedGames } from "@chalkline/core/schemas/follows";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { getGameCutoffs } from "./gameCutoffs";

/** Finds each followed team's live game, else its next game, else its latest final. */
export async function listFollowedGames(
  database: Database,
  userId: string,
  now: Date,
): Promise<FollowedGames["games"]> {
  const { today, liveCutoff } = getGameCutoffs(now);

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
          // The first date of the scheduled games, and the last date of the others.
          .orderBy(sql`case when status = 'scheduled' then date end`)
          .orderBy("date", "desc")
          .fetch(1, "with ties")
          .as("game"),
      (join) => join.onTrue(),
    )
    .selectAll("game")
    .select("follows.targetId as teamId")
    .where("follows.userId", "=", userId)
    .where("targetType", "=", "team")
    .execute();

  const sortedRows = rows.sort(comparePlayingOrder);
  const [scheduledRows, startedRows] = partition(sortedRows, (row) => row.status === "scheduled");
  const chosenRows = uniqBy([...scheduledRows, ...startedRows.reverse()], (row) => row.teamId);
  return sortBy(chosenRows, ["teamId"]).map(({ teamId, ...game }) => ({ teamId, game }));
}
