import { sortBy } from "es-toolkit";

import { bracketFieldSchema } from "@chalkline/core/schemas/bracket";

import { setBracketOpeners } from "../../brackets/openers";
import { runTransaction } from "../../../platform/database/transaction";
import { loadTeamMatcher } from "../../../catalog/teams/teamMatcher";
import { collectRows, rejectDuplicates, resolveDates } from "./collectRows";
import { ImportFileError, type ImportRun } from "./importRun";
import { bracketRowSchema } from "./rowSchemas";

export async function importBracket(run: ImportRun, path: string): Promise<void> {
  const { context, sport, season } = run;
  const matchTeam = await loadTeamMatcher(context.database, sport);
  function getTeamId(name: string, line: number): string {
    const match = matchTeam(name);
    if ("reason" in match) throw new ImportFileError(`line ${line}: ${match.reason}`);
    return match.teamId;
  }

  const datedRows = resolveDates(run, path, await collectRows(run, path, bracketRowSchema));
  const rows = rejectDuplicates(run, path, datedRows, (row) => `opener ${row.opener}`);
  const openers = sortBy(rows, ["opener"]).map(({ date, home, away, line }) => ({
    date,
    homeId: getTeamId(home, line),
    awayId: getTeamId(away, line),
  }));
  const { data: field, error } = bracketFieldSchema.safeParse({ sport, season, openers });
  if (error) throw new ImportFileError(`the openers are invalid: ${error.issues[0]?.message}`);

  await runTransaction(context, (transaction) => setBracketOpeners(transaction, field));
  run.reportProgress(`Bracket openers: ${openers.length}`);
}
