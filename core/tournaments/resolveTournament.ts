import { addDays } from "../format/dates";
import { isNationalStage } from "../games/stages";
import { groupGames, hasTeam, listTeamIds } from "../seasons/gameGroups";
import { listUsableGames, type BracketGame } from "./bracketGames";
import { REGIONAL_COUNT, REGIONAL_TEAM_COUNT } from "./formats";
import { resolveRegionals } from "./regionals";
import type { ResolvedSite, TournamentInput } from "./resolvedSite";
import { resolveSuperRegionals } from "./superRegionals";
import { resolveWorldSeries } from "./worldSeries";

/** A regional can open this long before most others, when rain delays those. */
const MAX_EARLY_OPENING_DAYS = 3;

export interface ResolvedTournament {
  regionals: ResolvedSite[];
  superRegionals: ResolvedSite[];
  worldSeries: ResolvedSite | null;
  /** Regional games whose site is not known yet. */
  unassignedGames: BracketGame[];
  /** Every team of the tournament, or `null` until all 64 are known. */
  fieldTeamIds: string[] | null;
}

/** Drops the mislabelled `games` that precede the regionals. `games` are in playing order. */
function dropGamesBeforeRegionals(games: BracketGame[]): BracketGame[] {
  const openers = groupGames(games, (game) => game.date).find(
    (dateGames) => dateGames.length >= REGIONAL_COUNT,
  );
  if (!openers) return games;
  const firstDate = addDays(openers[0].date, -MAX_EARLY_OPENING_DAYS);
  return games.filter((game) => game.date >= firstDate);
}

/** Builds the national tournament from a season's games, in any order. */
export function resolveTournament(seasonInput: TournamentInput): ResolvedTournament {
  const nationalGames = seasonInput.games.filter(({ stage }) => isNationalStage(stage));
  const games = dropGamesBeforeRegionals(listUsableGames(nationalGames));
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
