import { isNationalStage } from "../games/stages";
import { hasTeam, listTeamIds } from "../seasons/gameGroups";
import { listUsableGames, type BracketGame } from "./bracketGames";
import { REGIONAL_COUNT, REGIONAL_TEAM_COUNT } from "./formats";
import { resolveRegionals } from "./regionals";
import type { ResolvedSite, TournamentInput } from "./resolvedSite";
import { resolveSuperRegionals } from "./superRegionals";
import { resolveWorldSeries } from "./worldSeries";

export interface ResolvedTournament {
  regionals: ResolvedSite[];
  superRegionals: ResolvedSite[];
  worldSeries: ResolvedSite | null;
  /** Regional games whose site is not known yet. */
  unassignedGames: BracketGame[];
  /** Every team of the tournament, or `null` until all 64 are known. */
  fieldTeamIds: string[] | null;
}

/** Builds the national tournament from a season's games, in any order. */
export function resolveTournament(seasonInput: TournamentInput): ResolvedTournament {
  const games = listUsableGames(seasonInput.games.filter(({ stage }) => isNationalStage(stage)));
  const input = { ...seasonInput, games };
  const regionals = resolveRegionals(input);
  const superRegionals = resolveSuperRegionals(input, regionals);

  const assignedIds = regionals.flatMap(({ teamIds }) => teamIds);
  const unassignedGames = games.filter(
    (game) => game.stage === "regional" && !assignedIds.some((teamId) => hasTeam(game, teamId)),
  );
  const teamIds = [...assignedIds, ...listTeamIds(unassignedGames)];
  return {
    regionals,
    superRegionals,
    worldSeries: resolveWorldSeries(input, superRegionals),
    unassignedGames,
    fieldTeamIds: teamIds.length >= REGIONAL_COUNT * REGIONAL_TEAM_COUNT ? teamIds : null,
  };
}
