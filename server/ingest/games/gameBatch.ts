import { sortBy } from "es-toolkit";

import { hasStarted } from "@chalkline/core/games/gameStatus";
import {
  checkUpdate,
  validateUpdate,
  type Rejection,
} from "@chalkline/core/games/updates/checkUpdate";
import { reviseDuplicateId } from "@chalkline/core/games/updates/duplicateIds";
import { findGame, reportsVoidedGame } from "@chalkline/core/games/updates/findGame";
import { GameIndex, type IndexedGame } from "@chalkline/core/games/updates/gameIndex";
import {
  getDetailPrecedence,
  type DetailPrecedence,
} from "@chalkline/core/games/updates/mergeDetails";
import { mergeFeedState } from "@chalkline/core/games/updates/mergeFeedState";
import {
  createBlankGame,
  mergeFields,
  orientUpdate,
} from "@chalkline/core/games/updates/mergeGame";
import { numberGames } from "@chalkline/core/games/updates/numberGames";
import { expireOverrides } from "@chalkline/core/games/updates/overrides";
import { addReporter } from "@chalkline/core/games/updates/reporters";
import {
  buildGameSourceKey,
  getLinkSeason,
  listSourceLinks,
} from "@chalkline/core/games/updates/sourceLinks";
import { hasOppositeSides } from "@chalkline/core/games/updates/swapSides";
import type { Matchup, ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";
import { MAX_GAME_NUMBER, type GameCorrection } from "@chalkline/core/schemas/feed";

import { UNASSIGNED_ID } from "../../platform/database/ids";
import type { GameDraft } from "./loadGameDrafts";

/** An update that passed the rules, whose box score, plays and roster are still to be merged. */
export interface AcceptedUpdate {
  game: GameDraft;
  update: ResolvedUpdate;
  /** `update` as the batch received it, before its sides were matched to the stored game's. */
  reportedUpdate: ResolvedUpdate;
  precedence: DetailPrecedence;
  /** Whether the update made the stored visitor the home team. */
  swapsSides: boolean;
}

/** `game` is `undefined` when a rejected update matches no game. */
type BatchResult =
  { game: GameDraft; rejection: null } | { game: GameDraft | undefined; rejection: Rejection };

/** Applies updates to games in memory, one after another. */
export class GameBatch {
  readonly games: GameDraft[];
  readonly acceptedUpdates: AcceptedUpdate[] = [];
  readonly index: GameIndex<GameDraft>;
  private readonly voidedGames: GameIndex<IndexedGame>;

  constructor(
    storedGames: GameDraft[],
    voidedGames: IndexedGame[],
    private readonly now: Date,
  ) {
    this.games = sortBy(storedGames, [(game) => game.fields.gameNumber]);
    this.index = new GameIndex(this.games);
    this.voidedGames = new GameIndex(voidedGames);
  }

  applyUpdate(update: ResolvedUpdate): BatchResult {
    const { game, misdatedGame } = findGame(this.index, update);
    if (reportsVoidedGame(this.voidedGames, update, game)) {
      // A schedule goes on listing a voided game, which is no error of its source.
      const outcome = update.source.kind === "pushed" ? "rejected" : "stale";
      return { game: undefined, rejection: { outcome, reason: "An admin has voided this game." } };
    }
    if (!game) return this.addGame(update);
    const rejection = this.updateGame(game, update);
    if (misdatedGame && !rejection) this.replaceGame(misdatedGame, game);
    return { game, rejection };
  }

  /** Makes `update` a new game, without matching it to the stored ones. */
  addGame(update: ResolvedUpdate, overrides: GameCorrection | null = null): BatchResult {
    if (this.listGamesOnDate(update).length >= MAX_GAME_NUMBER) {
      const reason = `These teams already have ${MAX_GAME_NUMBER} games on ${update.date}.`;
      return { game: undefined, rejection: { outcome: "rejected", reason } };
    }
    const game: GameDraft = {
      ...createBlankGame(update),
      overrides,
      id: UNASSIGNED_ID,
      stored: null,
    };
    const rejection = validateUpdate(game, update, this.now) ?? checkUpdate(game, update, this.now);
    if (rejection) return { game: undefined, rejection };
    this.games.push(game);
    if (update.source.keyId !== undefined) {
      game.state = addReporter({ ...game.state, hasOnlyKeys: true }, update.source);
    }
    this.mergeUpdate(game, update);
    return { game, rejection: null };
  }

  listGamesOnDate(matchup: Matchup): GameDraft[] {
    return this.index.listOnDate(matchup).filter(({ fields }) => fields.date === matchup.date);
  }

  renumberGames(matchup: Matchup): void {
    // Where start times do not decide, games that were already on this date keep their order.
    const games = sortBy(this.listGamesOnDate(matchup), [
      (game) => (game.stored?.row.date === matchup.date ? 0 : 1),
    ]);
    for (const [gameNumber, game] of numberGames(games)) {
      game.fields = { ...game.fields, gameNumber };
    }
  }

  private updateGame(game: GameDraft, reportedUpdate: ResolvedUpdate): Rejection | null {
    const update = orientUpdate(game, reportedUpdate);
    const validationFailure = validateUpdate(game, update, this.now);
    if (validationFailure) return validationFailure;
    game.state = addReporter(game.state, update.source);
    const overrides = expireOverrides(game, update);
    const rejection = checkUpdate({ ...game, overrides }, update, this.now);
    if (!rejection) {
      game.overrides = overrides;
      this.mergeUpdate(game, update, reportedUpdate);
    } else if (rejection.outcome === "stale" || game.fields.status !== "final") {
      // The link keeps this source's other game of a doubleheader from matching the same game.
      // A final that rejects an update is not linked, as the update may be that other game.
      this.linkSourceId(game, update);
    }
    return rejection;
  }

  private mergeUpdate(game: GameDraft, update: ResolvedUpdate, reportedUpdate = update): void {
    this.linkSourceId(game, update);
    Object.assign(game, reviseDuplicateId(game, update));
    const { fields: previousFields, state: previousState } = game;
    const state = mergeFeedState(game, update, this.now);
    game.fields = mergeFields(game, update);
    game.state = state;
    game.sourceUpdatedAt = update.updatedAt;
    this.index.indexGame(game);
    this.renumberGames(previousFields);
    this.renumberGames(game.fields);
    this.acceptedUpdates.push({
      game,
      update,
      reportedUpdate,
      precedence: getDetailPrecedence(previousState, update.source.kind),
      swapsSides: hasOppositeSides(previousFields, update),
    });
  }

  private linkSourceId(game: GameDraft, update: ResolvedUpdate): void {
    const linked = this.index.findLink(update);
    const { source, sourceId } = update;
    if (sourceId === undefined || linked?.game === game) return;
    if (linked) {
      const previousGame = linked.game;
      previousGame.sourceLinks = previousGame.sourceLinks.filter((link) => link !== linked.link);
      if (listSourceLinks(previousGame, source).length === 0 && !hasStarted(previousGame.fields)) {
        const { date, gameNumber } = previousGame.fields;
        const movedFrom = { date, gameNumber, wasLive: false, rescheduledBy: source.name };
        game.state = { movedFrom, ...game.state };
        this.replaceGame(previousGame, game);
      }
    }
    const link = {
      sourceKey: buildGameSourceKey(source),
      sourceId,
      season: getLinkSeason(game, update),
      isDuplicate: listSourceLinks(game, source).length > 0,
    };
    game.sourceLinks = [...game.sourceLinks, link];
    this.index.indexLink(game, link);
  }

  private replaceGame(obsoleteGame: GameDraft, replacement: GameDraft): void {
    // Other features learn that the game has left its date as they do for any postponement.
    obsoleteGame.fields = { ...obsoleteGame.fields, status: "postponed" };
    obsoleteGame.replacement = replacement;
    this.index.removeGame(obsoleteGame);
    this.renumberGames(obsoleteGame.fields);
  }
}
