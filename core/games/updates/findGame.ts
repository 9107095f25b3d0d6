import { hasStarted } from "../gameStatus";
import { hasDiverged } from "./duplicateIds";
import type { GameIndex, IndexedGame } from "./gameIndex";
import { hasSameScore, matchGame } from "./matchGame";
import { expireOverrides } from "./overrides";
import { findRecordOnNewDate, findResentGame } from "./resentFiles";
import { findSourceLink, hasCommonSource, listSourceLinks } from "./sourceLinks";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

interface GameMatch<Game> {
  game: Game | undefined;
  /** A record of `game` that a press-box file made under a wrong date. */
  misdatedGame?: Game;
}

function findGameOfFile<Game extends IndexedGame>(
  index: GameIndex<Game>,
  update: ResolvedUpdate,
): GameMatch<Game> {
  const gamesOnDate = index.listOnDate(update);
  const resentGame = findResentGame(index.listBetweenTeams(update), update);
  if (!resentGame) return { game: matchGame(gamesOnDate, update) };
  const game = findRecordOnNewDate(resentGame, gamesOnDate, update);
  if (!game) return { game: resentGame };
  return resentGame.sourceLinks.length === 0 ? { game, misdatedGame: resentGame } : { game };
}

function findGameBySourceId<Game extends IndexedGame>(
  index: GameIndex<Game>,
  update: ResolvedUpdate,
): Game | undefined {
  const gamesOnDate = index.listOnDate(update);
  const linked = index.findLink(update);
  if (!linked || (linked.link.isDuplicate && hasDiverged(linked.game, update))) {
    return matchGame(gamesOnDate, update);
  }
  const { fields } = linked.game;
  const isOverridden = expireOverrides(linked.game, update) !== null;
  if (fields.date === update.date || hasStarted(fields) || isOverridden) return linked.game;
  // Another source may have reported the rescheduled game before this one moved it.
  const gamesOfOtherSources = gamesOnDate.filter(
    (game) =>
      game.fields.date === update.date &&
      listSourceLinks(game, update.source).length === 0 &&
      !hasCommonSource(game, linked.game) &&
      (game.fields.status !== "final" || update.status === "final"),
  );
  return matchGame(gamesOfOtherSources, update) ?? linked.game;
}

/** Finds the game of `index` that `update` describes. */
export function findGame<Game extends IndexedGame>(
  index: GameIndex<Game>,
  update: ResolvedUpdate,
): GameMatch<Game> {
  if (update.gameId) return { game: index.findById(update.gameId) };
  if (update.scoresheet) return findGameOfFile(index, update);
  return { game: findGameBySourceId(index, update) };
}

/**
 * Whether `update` reports one of `voidedGames` rather than `game`, the stored game that it
 * matches. The sources of a voided duplicate go on to report the record that was kept.
 */
export function reportsVoidedGame(
  voidedGames: GameIndex<IndexedGame>,
  update: ResolvedUpdate,
  game: TrackedGame | undefined,
): boolean {
  if (game && (update.gameId ?? findSourceLink(game, update))) return false;
  const linkedGame = voidedGames.findLink(update)?.game;
  const voidedGame = linkedGame ?? matchGame(voidedGames.listOnDate(update), update);
  if (!voidedGame) return false;
  if (game?.fields.date !== update.date) return true;
  if (hasSameScore(game, update)) return false;
  if (update.status === voidedGame.fields.status && hasSameScore(voidedGame, update)) return true;
  if (game.fields.status !== "final") return false;
  return linkedGame !== undefined || matchGame([game, voidedGame], update) === voidedGame;
}
