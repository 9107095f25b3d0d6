import { chunk } from "es-toolkit";

import { listScoringSamples, type ScoringSample } from "@chalkline/core/forecast/fit/fitScoring";
import type { SeasonResults } from "@chalkline/core/forecast/fit/fitStrength";
import type { Sport } from "@chalkline/core/games/sports";

import { listSeasons } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import { loadSettledGames } from "../scorebook/loadSettledGames";
import { createSeasonInputs } from "../seasonInputs/seasonInputs";

const GAMES_PER_QUERY = 100;

/** The finals of every season of `sport`, oldest season first. */
export async function loadSeasonResults(
  database: Database,
  sport: Sport,
): Promise<SeasonResults[]> {
  const results = [];
  for (const season of (await listSeasons(database, sport)).reverse()) {
    const inputs = createSeasonInputs(database, { sport, season }, []);
    results.push({ season, teams: await inputs.loadTeams(), games: await inputs.loadFinals() });
  }
  return results;
}

export async function loadScoringSamples(
  database: Database,
  gameIds: string[],
): Promise<ScoringSample[]> {
  const samples = [];
  for (const ids of chunk(gameIds, GAMES_PER_QUERY)) {
    for (const { game, events } of await loadSettledGames(database, ids)) {
      samples.push(...listScoringSamples(game.sport, events));
    }
  }
  return samples;
}
