import { compact } from "es-toolkit";

import { buildTeamId } from "@chalkline/core/games/sports";

import { runTransaction } from "../../../platform/database/transaction";
import { setConferenceMemberships } from "../../../catalog/teams/memberships";
import { storeTeams } from "../../../catalog/teams/storeTeams";
import { selectSeasonTeams } from "../../../catalog/teams/seasonTeams";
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
  const storedTeams = await selectSeasonTeams(context.database, { sport, season }).execute();
  const memberIds = new Set(storedTeams.filter((team) => team.divisionOne).map((team) => team.id));
  // A blank conference keeps a member's conference, and makes a new team an independent.
  const memberships = rows
    .map((row) => ({
      teamId: buildTeamId(sport, row.slug),
      conferenceName: row.conference ?? null,
    }))
    .filter(({ teamId, conferenceName }) => conferenceName !== null || !memberIds.has(teamId));

  await runTransaction(context, async (transaction) => {
    await storeTeams(transaction, sport, teams);
    await setConferenceMemberships(transaction, { sport, season, memberships });
    // Memberships carry forward, so later seasons change too.
    await transaction.emit("seasonChanged", { sport });
  });
  run.reportProgress(`Teams: ${teams.length}`);
}
