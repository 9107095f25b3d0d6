import { groupBy } from "es-toolkit";

import type { Poll } from "@chalkline/core/rankings/polls";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

import { runTransaction } from "../../../platform/database/transaction";
import { findSeasonPolls, storePoll } from "../../polls/storePoll";
import { collectRows, rejectDuplicates, resolveDates, resolveTeams } from "./collectRows";
import type { ImportProblem, ImportRun } from "./importRun";
import { pollRowSchema } from "./rowSchemas";

async function readPolls(run: ImportRun, path: string): Promise<Poll[]> {
  const datedRows = resolveDates(run, path, await collectRows(run, path, pollRowSchema));
  const rowsByDate = groupBy(await resolveTeams(run, path, datedRows), (row) => row.date);

  return Object.entries(rowsByDate).map(([date, rows]) => {
    const name = rows[0]?.poll ?? "";
    const pollRows = rows.filter(({ poll, line }) => {
      if (buildSearchKey(poll) === buildSearchKey(name)) return true;
      const cause = `${date} already has the poll ${name}, and a date takes one poll`;
      run.reportProblem({ path, line, cause });
      return false;
    });
    return { name, date, ranks: rejectDuplicates(run, path, pollRows, (row) => row.teamId) };
  });
}

export async function importPolls(run: ImportRun, path: string): Promise<void> {
  const { context, sport, season } = run;
  let hasBadRows = false;
  function reportProblem(problem: ImportProblem): void {
    hasBadRows = true;
    run.reportProblem(problem);
  }
  const polls = await readPolls({ ...run, reportProblem }, path);

  await runTransaction(context, async (transaction) => {
    // A team may be absent only because its row is bad, so such a file removes no stored rank.
    const keptPolls = hasBadRows
      ? await findSeasonPolls(transaction.database, { sport, season })
      : [];
    for (const { name, date, ranks } of polls) {
      const keptRanks = keptPolls.find((poll) => poll.date === date)?.ranks ?? [];
      const poll = { sport, season, name, date, ranks: [...ranks, ...keptRanks] };
      const isStored = await storePoll(transaction, poll, "import");
      if (!isStored) run.reportProgress(`Polls: ${date} keeps the poll that an admin entered`);
    }
  });
  run.reportProgress(`Polls: ${polls.length}`);
}
