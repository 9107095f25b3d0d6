import { storeRosters } from "./storeRosters";
import { collectRows, resolveTeams } from "./collectRows";
import { IMPORT_SOURCE, type ImportRun } from "./importRun";
import { rosterRowSchema } from "./rowSchemas";

export async function importRosters(run: ImportRun, path: string): Promise<void> {
  const rows = await resolveTeams(run, path, await collectRows(run, path, rosterRowSchema));
  const entries = rows.map((row) => ({
    teamId: row.teamId,
    playerSourceId: row.player_id,
    name: row.name,
    number: row.number,
    position: row.position,
    classYear: row.class,
  }));
  await storeRosters(run.context, { sport: run.sport, season: run.season, entries }, IMPORT_SOURCE);
  run.reportProgress(`Roster entries: ${entries.length}`);
}
