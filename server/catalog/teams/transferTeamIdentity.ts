import { sql } from "kysely";

import { getTeamSport } from "@chalkline/core/games/sports";

import type { WriteTransaction } from "../../platform/database/transaction";
import type { TeamMapping } from "./events";
import { lockAllTeams } from "./teamLocks";

/**
 * Makes every name of team `fromId` identify team `toId`, and blocks game updates until the
 * transaction ends. The caller then moves the games of `fromId` and deletes it.
 */
export async function transferTeamIdentity(
  transaction: WriteTransaction,
  { fromId, toId }: TeamMapping,
): Promise<void> {
  await lockAllTeams(transaction);
  await sql`
    update teams set aliases = teams.aliases || source.name || source.aliases
    from teams source
    where teams.id = ${toId} and source.id = ${fromId}
  `.execute(transaction.database);
  transaction.publish(`directory:${getTeamSport(toId)}`);
}
