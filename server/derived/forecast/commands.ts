import { InvalidArgumentError, Option, type Command } from "commander";

import { measureAccuracy } from "@chalkline/core/forecast/fit/accuracy";
import { fitScoring } from "@chalkline/core/forecast/fit/fitScoring";
import { fitStrength, listPregamePredictions } from "@chalkline/core/forecast/fit/fitStrength";
import { FORECAST_PARAMETERS } from "@chalkline/core/forecast/parameters";
import { isCalendarDate } from "@chalkline/core/format/dates";
import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";
import type { DatabaseRunner } from "../../platform/feature";
import { loadScoringSamples, loadSeasonResults } from "./fitData";

const MIN_FINAL_COUNT = 1000;
const MIN_SAMPLE_COUNT = 20_000;

interface FitOptions {
  sport: Sport;
  before?: string;
}

function parseDate(text: string): string {
  if (!isCalendarDate(text)) throw new InvalidArgumentError("Expected a date, as in 2025-04-01.");
  return text;
}

/** Prints the parameters as JSON on stdout, and everything else on stderr. */
async function runFit(database: Database, { sport, before }: FitOptions): Promise<void> {
  const isFitted = ({ date }: { date: string }) => before === undefined || date < before;
  const seasons = await loadSeasonResults(database, sport);
  const fittedSeasons = seasons.map((season) => ({
    ...season,
    games: season.games.filter(isFitted),
  }));
  const gameIds = fittedSeasons.flatMap(({ games }) => games.map((game) => game.id));
  if (gameIds.length < MIN_FINAL_COUNT) {
    console.error(`A fit needs ${MIN_FINAL_COUNT} ${sport} finals, but found ${gameIds.length}.`);
    process.exitCode = 1;
    return;
  }

  const current = FORECAST_PARAMETERS[sport];
  const strength = fitStrength(sport, fittedSeasons, current.strength);
  const samples = await loadScoringSamples(database, gameIds);
  const hasEnoughSamples = samples.length >= MIN_SAMPLE_COUNT;
  console.error(`Found ${gameIds.length} finals and ${samples.length} plate appearances.`);
  if (!hasEnoughSamples) console.error(`"scoring" needs ${MIN_SAMPLE_COUNT}, so it is unchanged.`);

  const holdout = listPregamePredictions(sport, seasons, strength).filter(
    ({ game }) => !isFitted(game),
  );
  if (holdout.length > 0) {
    const { count, brierScore, calibrationError } = measureAccuracy(holdout);
    console.error(
      `Before the ${count} later games: Brier score ${brierScore.toFixed(4)}, calibration error ${calibrationError.toFixed(4)}.`,
    );
  }
  const scoring = hasEnoughSamples ? fitScoring(samples) : current.scoring;
  console.log(JSON.stringify({ strength, scoring }));
}

export function registerFitCommand(program: Command, runWithDatabase: DatabaseRunner): void {
  program
    .command("fit-forecast")
    .description("fit the forecast to the stored games, and print its parameters")
    .addOption(new Option("--sport <sport>").choices(SPORTS).makeOptionMandatory())
    .option("--before <date>", "fit only the games before this date, and score the rest", parseDate)
    .action((options: FitOptions) => runWithDatabase(({ database }) => runFit(database, options)));
}
