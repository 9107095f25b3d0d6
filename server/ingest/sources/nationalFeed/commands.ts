import type { Command } from "commander";

import type { SportSeason } from "../../../catalog/seasons/seasons";
import type { DataContext } from "../../../platform/context";
import type { DatabaseRunner } from "../../../platform/feature";
import { nationalFeedSettingsSchema, parseSettings } from "../../../platform/settings/settings";
import { addSeasonCommand } from "../csv/seasonCommand";
import { createClient, type NcaaApiClient } from "./client";
import { pullSeason } from "./pullSeason";

/** An outage fails thousands of reads in the same way. */
const MAX_PRINTED_PROBLEM_COUNT = 200;

async function runPull(context: DataContext, client: NcaaApiClient, scope: SportSeason) {
  let problemCount = 0;
  function reportProblem(message: string): void {
    if (++problemCount <= MAX_PRINTED_PROBLEM_COUNT) console.error(message);
  }
  await pullSeason({ ...context, client, reportProblem, reportProgress: console.log }, scope);
  if (problemCount === 0) {
    console.log(`Pulled ${scope.sport} ${scope.season}.`);
    return;
  }
  console.error(`Problems: ${problemCount}. The rest was stored. Pull again to retry what failed.`);
  process.exitCode = 1;
}

export function registerPullCommand(program: Command, runWithDatabase: DatabaseRunner): void {
  addSeasonCommand(program, "pull")
    .description(
      "read a season's scoreboards, game details and published records from NCAA_API_URL",
    )
    .action((scope: SportSeason) => {
      const client = createClient(parseSettings(nationalFeedSettingsSchema, process.env));
      return runWithDatabase((context) => runPull(context, client, scope));
    });
}
