import type { BracketField } from "@chalkline/core/schemas/bracket";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { bracketLinkQueue } from "../../derived/tournaments/linkQueue";
import { listFieldTeamIds } from "../../derived/tournaments/queries";

/** Sets or replaces a season's openers. `field` must have passed `bracketFieldSchema`. */
export async function setBracketOpeners(
  transaction: WriteTransaction,
  field: BracketField,
): Promise<void> {
  const { sport, season, openers } = field;
  const teamIds = listFieldTeamIds(openers);
  const teams = await transaction.database
    .selectFrom("teams")
    .select("id")
    .where("id", "in", teamIds)
    .where("sport", "=", sport)
    .where("divisionOne", "=", true)
    .execute();
  const unknownId = teamIds.find((teamId) => !teams.some(({ id }) => id === teamId));
  if (unknownId) {
    throw new HttpError(400, "unknown_team", `${unknownId} is not a Division I ${sport} team.`);
  }

  const rows = openers.map((opener, index) => ({ ...opener, sport, season, slot: index + 1 }));
  await upsertRows(transaction.database, "bracketOpeners", ["sport", "season", "slot"], rows);
  transaction.publish(`bracket:${sport}`, `schedule:${sport}`);
  await transaction.enqueueJobs(bracketLinkQueue, [{ data: { sport, season } }]);
}
