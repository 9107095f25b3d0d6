import { statedSiteSchema, type StatedSite } from "@chalkline/core/schemas/tournament";

import { runTransaction } from "../../../platform/database/transaction";
import { setStatedSites } from "../../brackets/sites";
import { collectRows, rejectDuplicates, resolveTeams, type Row } from "./collectRows";
import { ImportFileError, type ImportRun } from "./importRun";
import { fieldRowSchema } from "./rowSchemas";

type FieldRow = Row<typeof fieldRowSchema> & { teamId: string };

function buildRegional(city: string, rows: FieldRow[]): StatedSite {
  const { data: site, error } = statedSiteSchema.safeParse({
    stage: "regional",
    city,
    teamIds: rows.map((row) => row.teamId),
    seeds: rows.map((row) => row.seed ?? null),
    nationalSeed: rows.find((row) => row.national_seed)?.national_seed,
    hostId: rows.find((row) => row.host)?.teamId,
  });
  if (error) throw new ImportFileError(`regional ${city} is invalid: ${error.issues[0]?.message}`);
  return site;
}

/** Imports the regionals' teams and seeds: all of the file, or none of it. */
export async function importField(run: ImportRun, path: string): Promise<void> {
  const teamRows = await resolveTeams(run, path, await collectRows(run, path, fieldRowSchema));
  const rows = rejectDuplicates(run, path, teamRows, (row) => `team ${row.teamId}`);
  const sites = [...new Set(rows.map((row) => row.regional))].map((city) =>
    buildRegional(
      city,
      rows.filter((row) => row.regional === city),
    ),
  );
  if (sites.length > 0) {
    await runTransaction(run.context, (transaction) => setStatedSites(transaction, run, sites));
  }
  run.reportProgress(`Regionals: ${sites.length}`);
}
