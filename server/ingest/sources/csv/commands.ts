import { resolve } from "node:path";

import { Option, type Command } from "commander";

import type { DataContext } from "../../../platform/context";
import type { DatabaseRunner } from "../../../platform/feature";
import { DATE_ORDERS } from "./dates";
import { importFiles, type ImportOptions } from "./importFiles";
import type { ImportProblem } from "./importRun";
import { addSeasonCommand } from "./seasonCommand";

type CommandOptions = Pick<ImportOptions, "sport" | "season" | "dateOrder">;

function printProblem({ path, line, cause }: ImportProblem): void {
  console.error(
    line === null ? `${path} was skipped: ${cause}` : `${path}, line ${line}: ${cause}`,
  );
}

async function runImport(context: DataContext, paths: string[], options: CommandOptions) {
  const { problemCount } = await importFiles(context, {
    ...options,
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    paths: paths.map((path) => resolve(process.env.INIT_CWD ?? "", path)),
    onProblem: printProblem,
    onProgress: console.log,
  });
  if (problemCount === 0) {
    console.log(`Imported ${options.sport} ${options.season}.`);
    return;
  }
  console.error(
    `Problems: ${problemCount}. The other rows were imported. Correct the files and import them again.`,
  );
  process.exitCode = 1;
}

export function registerImportCommands(program: Command, runWithDatabase: DatabaseRunner): void {
  addSeasonCommand(program, "import")
    .description(
      "load teams, polls, rosters, games, box lines, plays and the tournament field from CSV",
    )
    .addOption(new Option("--date-order <order>", "how to read 3/4/2025").choices(DATE_ORDERS))
    .argument("<paths...>", "a directory, or files named as in games.csv or batting.csv.gz")
    .action((paths: string[], options: CommandOptions) =>
      runWithDatabase((context) => runImport(context, paths, options)),
    );
}
