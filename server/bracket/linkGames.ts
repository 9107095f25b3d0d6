import { sql } from "kysely";

import type { WriteTransaction } from "../database/transaction";
import type { SportSeason } from "../teams/seasons";
import { loadBracket } from "./queries";

/** Stores on each game the bracket node that it now fills, and clears links that no longer hold. */
export async function linkBracketGames(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
): Promise<void> {
  const { database, now } = transaction;
  await sql`select pg_advisory_xact_lock(hashtext(${`bracket:${sport}`}))`.execute(database);
  // Below PostgreSQL's deadlock timeout: in a conflict with a feed post, this job fails and retries.
  await sql`set local lock_timeout = '500ms'`.execute(database);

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
    .returning(["id", "date", "homeId", "awayId"])
    .execute();

  transaction.publish(`bracket:${sport}`);
  for (const { id, date, homeId, awayId } of changedGames) {
    transaction.publish(
      `game:${id}`,
      `scoreboard:${sport}:${date}`,
      `team:${homeId}`,
      `team:${awayId}`,
    );
  }
}
