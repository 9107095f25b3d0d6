import assert from "node:assert";

import { roundProbability } from "@chalkline/core/forecast/model";
import { FORECAST_PARAMETERS } from "@chalkline/core/forecast/parameters";
import { calculatePregameProbability } from "@chalkline/core/forecast/strength";
import type { Game } from "@chalkline/core/schemas/games";

import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import type { Database } from "../../platform/database/schema";
import { loadStrengths } from "../seasonInputs/strengths";

async function estimateFromLatestStrengths(database: Database, game: Game): Promise<number> {
  const teamIds = [game.homeId, game.awayId];
  const teams = await selectSeasonTeams(database, game).where("teams.id", "in", teamIds).execute();
  const strengths = await loadStrengths(database, game, teams, game.season);
  const [home, away] = teamIds.map((teamId) => strengths.get(teamId));
  assert(home && away, `A team of game ${game.id} does not exist.`);
  const parameters = FORECAST_PARAMETERS[game.sport].strength;
  return roundProbability(calculatePregameProbability(parameters, game, home, away));
}

/**
 * The probability of a home win before the first pitch of `game`. It queries only for a game without
 * `pregame`: one that is new, or beyond both teams' next date.
 */
export async function loadPregameProbability(database: Database, game: Game): Promise<number> {
  if (game.pregame) return game.pregame.homeWinProbability;
  const estimate = await estimateFromLatestStrengths(database, game);
  // A recalculation that committed since `game` was read may have put its result into the strengths.
  const stored = await database
    .selectFrom("games")
    .select("pregame")
    .where("id", "=", game.id)
    .executeTakeFirst();
  return stored?.pregame?.homeWinProbability ?? estimate;
}
