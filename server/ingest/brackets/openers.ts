import type { BracketField } from "@chalkline/core/schemas/bracket";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { announceFieldChange, checkFieldTeams } from "./statedField";

/** Sets or replaces a season's openers. `field` must have passed `bracketFieldSchema`. */
export async function setBracketOpeners(
  transaction: WriteTransaction,
  field: BracketField,
): Promise<void> {
  const { sport, season, openers } = field;
  await checkFieldTeams(transaction.database, field, listTeamIds(openers));
  const rows = openers.map((opener, index) => ({ ...opener, sport, season, slot: index + 1 }));
  await upsertRows(transaction.database, "bracketOpeners", ["sport", "season", "slot"], rows);
  await announceFieldChange(transaction, field);
}

export async function deleteBracketOpeners(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
): Promise<void> {
  await transaction.database
    .deleteFrom("bracketOpeners")
    .where((builder) => builder.and({ sport, season }))
    .execute();
  await announceFieldChange(transaction, { sport, season });
}
