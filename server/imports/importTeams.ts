import { compact } from "es-toolkit";

import { buildTeamId } from "@chalkline/core/sports";

import { runTransaction } from "../database/transaction";
import { setConferenceMemberships } from "../directory/memberships";
import { storeTeams } from "../directory/storeTeams";
import { scheduleRecalculation } from "../standings/recalculationJobs";
import { collectRows, rejectDuplicates } from "./collectRows";
import type { ImportRun } from "./importRun";
import { teamRowSchema } from "./rowSchemas";

export async function importTeams(run: ImportRun, path: string): Promise<void> {
  const { context, sport, season } = run;
  const allRows = await collectRows(run, path, teamRowSchema);
  const rows = rejectDuplicates(run, path, allRows, (row) => `slug ${row.slug}`);
  const teams = rows.map((row) => ({
    slug: row.slug,
    name: row.name,
    short: row.short_name,
    abbreviation: row.abbreviation,
    nickname: row.nickname,
    primaryColor: row.primary_color,
    secondaryColor: row.secondary_color,
    eduDomain: row.edu_domain,
    aliases: compact(row.aliases?.split(/ *\| */) ?? []),
  }));
  const memberships = rows.flatMap(({ slug, conference }) =>
    conference ? { teamId: buildTeamId(sport, slug), conferenceName: conference } : [],
  );

  await runTransaction(context, async (transaction) => {
    await storeTeams(transaction, sport, teams);
    await setConferenceMemberships(transaction, { sport, season, memberships });
    // Memberships carry forward, so later seasons change too.
    await scheduleRecalculation(transaction, { sport });
  });
  run.reportProgress(`Teams: ${teams.length}`);
}
