import type { BracketField, BracketOpener } from "@chalkline/core/schemas/bracket";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";

export function listFieldTeamIds(openers: Omit<BracketOpener, "date">[]): string[] {
  return openers.flatMap(({ homeId, awayId }) => [homeId, awayId]);
}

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
  transaction.publish(`schedule:${sport}`);
  await transaction.emit("bracketOpenersChanged", { sport, season });
}
