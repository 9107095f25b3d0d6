import { statedSiteSchema, type StatedField } from "@chalkline/core/schemas/tournament";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";

export async function loadStatedField(
  database: Database,
  { sport, season }: SportSeason,
): Promise<StatedField> {
  const sites = await database
    .selectFrom("tournamentSites")
    .select(statedSiteSchema.keyof().options)
    .where((builder) => builder.and({ sport, season }))
    .orderBy("teamIds")
    .execute();
  const openers = await database
    .selectFrom("bracketOpeners")
    .select(["date", "homeId", "awayId"])
    .where((builder) => builder.and({ sport, season }))
    .orderBy("slot")
    .execute();
  return { sites, openers };
}

/** Throws a 400 unless each of `teamIds` is a Division I team of the sport. */
export async function checkFieldTeams(
  database: Database,
  { sport }: SportSeason,
  teamIds: string[],
): Promise<void> {
  const teams = await database
    .selectFrom("teams")
    .select("id")
    .where("id", "in", teamIds)
    .where((builder) => builder.and({ sport, divisionOne: true }))
    .execute();
  const unknownId = teamIds.find((teamId) => !teams.some(({ id }) => id === teamId));
  if (unknownId) {
    throw new HttpError(400, "unknown_team", `${unknownId} is not a Division I ${sport} team.`);
  }
}

/** The field is an input of the season's stages, sites and stakes. */
export async function announceFieldChange(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
): Promise<void> {
  transaction.publish(`schedule:${sport}`);
  await transaction.emit("seasonChanged", { sport, season });
}
