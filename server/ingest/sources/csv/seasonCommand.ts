import { InvalidArgumentError, Option, type Command } from "commander";

import { SPORTS } from "@chalkline/core/games/sports";
import { seasonSchema } from "@chalkline/core/schemas/common";

function parseSeason(text: string): number {
  const { data: season } = seasonSchema.safeParse(text);
  if (season === undefined) throw new InvalidArgumentError("Expected a year, as in 2025.");
  return season;
}

/** Adds a subcommand that requires the options --sport and --season. */
export function addSeasonCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .addOption(new Option("--sport <sport>").choices(SPORTS).makeOptionMandatory())
    .requiredOption("--season <year>", "the year in which the season ends", parseSeason);
}
