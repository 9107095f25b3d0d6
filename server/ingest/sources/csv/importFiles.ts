import { noop } from "es-toolkit";

import type { DataContext } from "../../../platform/context";
import type { SportSeason } from "../../../catalog/seasons/seasons";
import type { DateOrder } from "./dates";
import { findImportFiles } from "./findImportFiles";
import { finishBulkLoad } from "./finishBulkLoad";
import { importBracket } from "./importBracket";
import { importField } from "./importField";
import { importGames } from "./importGames";
import { importPolls } from "./importPolls";
import { importRosters } from "./importRosters";
import { catchFileError, type ImportProblem, type ImportRun } from "./importRun";
import { importTeams } from "./importTeams";

export interface ImportOptions extends SportSeason {
  /** Files, known by their names, or directories of them. */
  paths: string[];
  /** Needed only for a file whose dates all read both ways, as 3/4/2025 does. */
  dateOrder?: DateOrder;
  onProblem?: (problem: ImportProblem) => void;
  onProgress?: (message: string) => void;
}

/** Imports the good rows of `paths` and updates the derived tables. Repeating it changes nothing. */
export async function importFiles(
  context: DataContext,
  { sport, season, paths, dateOrder, onProblem = noop, onProgress = noop }: ImportOptions,
): Promise<{ problemCount: number }> {
  const files = await findImportFiles(paths);
  let problemCount = 0;
  const run: ImportRun = {
    context,
    sport,
    season,
    dateOrder,
    reportProgress: onProgress,
    reportProblem(problem) {
      problemCount++;
      onProblem(problem);
    },
  };

  if (files.teams) await catchFileError(run, files.teams, importTeams);
  // Polls precede games so that the games' recaps can state ranks.
  if (files.polls) await catchFileError(run, files.polls, importPolls);
  if (files.rosters) await catchFileError(run, files.rosters, importRosters);
  await importGames(run, files);
  if (files.bracket) await catchFileError(run, files.bracket, importBracket);
  if (files.field) await catchFileError(run, files.field, importField);

  onProgress("Calculating the power index, standings and season stats");
  await finishBulkLoad(context);
  return { problemCount };
}
