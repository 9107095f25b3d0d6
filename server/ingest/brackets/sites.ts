import { sql } from "kysely";

import type { StatedSite } from "@chalkline/core/schemas/tournament";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { acquireLocks } from "../../platform/database/locks";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { announceFieldChange, checkFieldTeams, loadStatedField } from "./statedField";

type SiteSelection = Pick<StatedSite, "stage" | "teamIds">;

async function deleteOverlappingSites(
  database: Database,
  { sport, season }: SportSeason,
  { stage, teamIds }: SiteSelection,
): Promise<void> {
  await database
    .deleteFrom("tournamentSites")
    .where((builder) => builder.and({ sport, season, stage }))
    .where(sql<boolean>`team_ids && ${teamIds}`)
    .execute();
}

async function checkNationalSeeds(database: Database, scope: SportSeason): Promise<void> {
  const { sites } = await loadStatedField(database, scope);
  const seeds = sites.flatMap((site) =>
    site.stage === "regional" ? (site.nationalSeed ?? []) : [],
  );
  const repeatedSeed = seeds.find((seed, index) => seeds.indexOf(seed) !== index);
  if (repeatedSeed !== undefined) {
    const message = `Two regionals cannot both have national seed ${repeatedSeed}.`;
    throw new HttpError(400, "repeated_seed", message);
  }
}

/** Stores `sites`, which must not be empty. Each replaces those of its round that share a team. */
export async function setStatedSites(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
  sites: StatedSite[],
): Promise<void> {
  const { database } = transaction;
  const scope = { sport, season };
  await acquireLocks(database, [`tournament-sites:${sport}:${season}`]);
  await checkFieldTeams(
    database,
    scope,
    sites.flatMap(({ teamIds }) => teamIds),
  );
  for (const site of sites) await deleteOverlappingSites(database, scope, site);
  await database
    .insertInto("tournamentSites")
    .values(sites.map((site) => ({ ...scope, ...site })))
    .execute();
  await checkNationalSeeds(database, scope);
  await announceFieldChange(transaction, scope);
}

/** Deletes the stated sites of a round that have one of `selection.teamIds`. */
export async function deleteStatedSites(
  transaction: WriteTransaction,
  scope: SportSeason,
  selection: SiteSelection,
): Promise<void> {
  await deleteOverlappingSites(transaction.database, scope, selection);
  await announceFieldChange(transaction, scope);
}
