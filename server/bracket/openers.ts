import type { BracketField } from "@chalkline/core/schemas/bracket";

import type { WriteTransaction } from "../database/transaction";
import { HttpError } from "../http/errors";
import { bracketLinkQueue } from "./linkQueue";
import { listFieldTeamIds } from "./queries";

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

  await transaction.database
    .insertInto("bracketOpeners")
    .values(
      openers.map(({ date, homeId, awayId }, index) => ({
        sport,
        season,
        slot: index + 1,
        date,
        homeId,
        awayId,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(["sport", "season", "slot"]).doUpdateSet((builder) => ({
        date: builder.ref("excluded.date"),
        homeId: builder.ref("excluded.homeId"),
        awayId: builder.ref("excluded.awayId"),
      })),
    )
    .execute();
  transaction.publish(`bracket:${sport}`, `schedule:${sport}`);
  await transaction.enqueueJobs(bracketLinkQueue, [{ data: { sport, season } }]);
}
