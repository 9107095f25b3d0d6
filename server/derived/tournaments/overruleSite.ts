import type { SiteUpdate } from "@chalkline/core/schemas/tournament";

import { deleteStatedSites, setStatedSites } from "../../ingest/brackets/sites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { loadNationalTournament } from "./queries";

/** An earlier pairing of either regional may have been stated through another of its teams. */
async function releasePairedRegionals(
  transaction: WriteTransaction,
  { site, ...scope }: SiteUpdate,
) {
  const { sites } = await loadNationalTournament(transaction.database, scope);
  const regionals = site.teamIds.map((teamId) =>
    sites.regionals.find(({ teamIds }) => teamIds.includes(teamId)),
  );
  if (regionals[0] && regionals[0] === regionals[1]) {
    const message = "A super regional’s teams must come from two different regionals.";
    throw new HttpError(400, "same_regional", message);
  }
  const teamIds = regionals.flatMap((regional) => regional?.teamIds ?? []);
  await deleteStatedSites(transaction, scope, { stage: "super_regional", teamIds });
}

export async function overruleSite(
  transaction: WriteTransaction,
  update: SiteUpdate,
): Promise<void> {
  if (update.site.stage === "super_regional") await releasePairedRegionals(transaction, update);
  await setStatedSites(transaction, update, [update.site]);
}
