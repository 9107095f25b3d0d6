import { groupBy } from "es-toolkit";

import { buildSearchKey } from "@chalkline/core/searchKey";

import { runTransaction } from "../database/transaction";
import { storePoll } from "../rankings/storePoll";
import { collectRows, rejectDuplicates, resolveDates, resolveTeams } from "./collectRows";
import type { ImportRun } from "./importRun";
import { pollRowSchema } from "./rowSchemas";

export async function importPolls(run: ImportRun, path: string): Promise<void> {
  const { context, sport, season } = run;
  const datedRows = resolveDates(run, path, await collectRows(run, path, pollRowSchema));
  const rowsByDate = groupBy(await resolveTeams(run, path, datedRows), (row) => row.date);

  const polls = Object.entries(rowsByDate).map(([date, rows]) => {
    const name = rows[0]?.poll ?? "";
    const pollRows = rows.filter(({ poll, line }) => {
      if (buildSearchKey(poll) === buildSearchKey(name)) return true;
      run.reportProblem({
        path,
        line,
        cause: `${date} already has the poll ${name}, and a date takes one poll`,
      });
      return false;
    });
    return { name, date, ranks: rejectDuplicates(run, path, pollRows, (row) => row.teamId) };
  });

  await runTransaction(context, async (transaction) => {
    for (const poll of polls) await storePoll(transaction, { ...poll, sport, season });
  });
  run.reportProgress(`Polls: ${polls.length}`);
}
