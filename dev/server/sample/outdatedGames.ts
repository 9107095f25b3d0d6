import { groupBy } from "es-toolkit";

import { listTeamIds } from "@chalkline/core/seasons/gameGroups";

import { listSeasonTopics, type SportSeason } from "../../../server/catalog/seasons/seasons";
import { lockForGameDeletion } from "../../../server/ingest/games/gameDeletionLock";
import { lockGameWrites } from "../../../server/ingest/games/gameWriteLock";
import { publishGame } from "../../../server/ingest/games/publishGameChanges";
import type { DataContext } from "../../../server/platform/context";
import type { Database } from "../../../server/platform/database/schema";
import { runTransaction } from "../../../server/platform/database/transaction";
import { getPlanIds, SAMPLE_SOURCE_KEYS } from "./gamePlans";
import type { League } from "./league";
import { POLL_NAME } from "./polls";

/** The tables whose rows describe a season's games, but do not reference them. */
const SEASON_TABLES = [
  "bracketOpeners",
  "tournamentSites",
  "publishedRecords",
  "incompleteRows",
] as const;

async function deleteSeasonRows(database: Database, scope: SportSeason): Promise<void> {
  for (const table of SEASON_TABLES) {
    await database
      .deleteFrom(table)
      .where((builder) => builder.and(scope))
      .execute();
  }
  await database
    .deleteFrom("rankings")
    .where((builder) => builder.and({ ...scope, pollName: POLL_NAME }))
    .execute();
}

/** Deletes the sample games of earlier days and releases, which are in no plan of `leagues`. */
export async function deleteOutdatedGames(context: DataContext, leagues: League[]): Promise<void> {
  const planIds = leagues.flatMap((league) => Object.values(getPlanIds(league)));
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockGameWrites(transaction);
    await lockForGameDeletion(database);
    const outdatedIds = database
      .selectFrom("gameSourceIds")
      .select("gameId")
      .where("source", "in", SAMPLE_SOURCE_KEYS)
      .where((builder) =>
        builder.and(planIds.map((id) => builder("sourceId", "not like", `${id}%`))),
      );
    const deletedGames = await database
      .deleteFrom("games")
      .where("id", "in", outdatedIds)
      .returningAll()
      .execute();
    for (const game of deletedGames) publishGame(transaction, game);

    const gamesBySeason = groupBy(deletedGames, ({ sport, season }) => `${sport}:${season}`);
    for (const games of Object.values(gamesBySeason)) {
      if (!games[0]) continue;
      const { sport, season } = games[0];
      await deleteSeasonRows(database, { sport, season });
      for (const topic of listSeasonTopics(sport)) transaction.publish(topic);
      await transaction.emit("seasonChanged", { sport, season, teamIds: listTeamIds(games) });
    }
  });
}
