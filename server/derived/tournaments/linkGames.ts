import { sql } from "kysely";

import { listFieldTeamIds } from "../../ingest/brackets/openers";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { publishGame } from "../../ingest/games/publishGameChanges";
import { lockTeams } from "../../catalog/teams/teamLocks";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { loadBracket } from "./queries";

/** The teams of the field, and of the games that an earlier field left linked. */
async function listAffectedTeamIds(database: Database, scope: SportSeason): Promise<string[]> {
  const linkedGames = database
    .selectFrom("games")
    .select(["homeId", "awayId"])
    .where((builder) => builder.and(scope))
    .where("bracketNodeId", "is not", null);
  const matchups = await database
    .selectFrom("bracketOpeners")
    .select(["homeId", "awayId"])
    .where((builder) => builder.and(scope))
    .union(linkedGames)
    .execute();
  return listFieldTeamIds(matchups);
}

/** Stores on each game the bracket node that it now fills, and clears links that no longer hold. */
export async function linkBracketGames(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
): Promise<void> {
  const { database, now } = transaction;
  await lockTeams(transaction, await listAffectedTeamIds(database, { sport, season }));

  const { nodes } = await loadBracket(database, { sport, season });
  const links = nodes.flatMap(({ id, gameId }) => (gameId ? [[gameId, id] as const] : []));
  const nodeId = sql<
    string | null
  >`(${JSON.stringify(Object.fromEntries(links))}::jsonb ->> games.id)`;
  const changedGames = await database
    .updateTable("games")
    .set({
      bracketNodeId: nodeId,
      updatedAt: sql`greatest(${now}, updated_at + interval '1 millisecond')`,
    })
    .where("sport", "=", sport)
    .where("season", "=", season)
    .where("bracketNodeId", "is distinct from", nodeId)
    .returningAll()
    .execute();

  transaction.publish(`bracket:${sport}`);
  for (const game of changedGames) publishGame(transaction, game);
}
