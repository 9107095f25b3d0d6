import { isTournamentStage } from "@chalkline/core/games/stages";
import { placeGames, type Placement } from "@chalkline/core/tournaments/placeGames";
import { resolveTournament } from "@chalkline/core/tournaments/resolveTournament";

import { listSeasonConferences } from "../../catalog/teams/conferences";
import type { Database } from "../../platform/database/schema";
import type { SeasonInputs } from "../seasonInputs/seasonInputs";
import { loadLocationNames } from "./locationNames";

/** The tournament games, each with both its reported and its newly settled fields. */
async function listSettledGames(inputs: SeasonInputs) {
  const settledGames = (await inputs.loadGames()).filter(({ stage }) => isTournamentStage(stage));
  const settledById = new Map(settledGames.map((game) => [game.id, game]));
  return (await inputs.loadStoredGames())
    .filter(({ id }) => settledById.has(id))
    .map((stored) => ({ ...stored, ...settledById.get(stored.id) }));
}

/** Maps the id of each of a season's tournament games to its bracket node and its stakes. */
export async function loadPlacements(
  database: Database,
  inputs: SeasonInputs,
): Promise<ReadonlyMap<string, Placement>> {
  const games = await listSettledGames(inputs);
  if (games.length === 0) return new Map();

  const field = await inputs.loadField();
  const getLocationName = await loadLocationNames(database, inputs.scope, games, field);
  const tournament = resolveTournament({ ...inputs.scope, games, field, getLocationName });
  const conferences = await listSeasonConferences(database, inputs.scope);
  const conferenceIds = new Map(
    (await inputs.loadTeams()).map((team) => [team.id, team.conferenceId]),
  );
  const getConferenceName = (teamId: string) =>
    conferences.find(({ id }) => id === conferenceIds.get(teamId))?.name;
  return placeGames(games, tournament, getConferenceName);
}
