import { sortBy } from "es-toolkit";

import { checkUpdate, type Refusal } from "@chalkline/core/games/updates/checkUpdate";
import { hasDiverged, reviseDuplicateId } from "@chalkline/core/games/updates/duplicateIds";
import { matchGame } from "@chalkline/core/games/updates/matchGame";
import {
  getDetailPrecedence,
  type DetailPrecedence,
} from "@chalkline/core/games/updates/mergeDetails";
import {
  createBlankGame,
  mergeFeedState,
  mergeFields,
  orientUpdate,
} from "@chalkline/core/games/updates/mergeGame";
import { numberGames } from "@chalkline/core/games/updates/numberGames";
import {
  buildSourceKey,
  hasCommonSource,
  listSourceLinks,
} from "@chalkline/core/games/updates/sourceLinks";
import { hasOppositeSides } from "@chalkline/core/games/updates/swapSides";
import type { ResolvedUpdate, SourceLink } from "@chalkline/core/games/updates/trackedGame";
import { hasStarted } from "@chalkline/core/games/gameStatus";
import { getSeasonOfDate } from "@chalkline/core/games/sports";

import type { GameSource } from "./gameChange";
import { UNASSIGNED_ID } from "../../platform/database/ids";
import type { GameDraft } from "./loadGameDrafts";

type Matchup = Pick<ResolvedUpdate, "date" | "homeId" | "awayId">;

/** An update that passed the rules, whose box score, plays and roster are still to be merged. */
export interface AcceptedUpdate {
  game: GameDraft;
  update: ResolvedUpdate;
  precedence: DetailPrecedence;
  /** Whether the update made the stored visitor the home team. */
  swapsSides: boolean;
}

interface BatchResult {
  /** `undefined` when a refused update matches no game. */
  game: GameDraft | undefined;
  refusal: Refusal | null;
}

function hasTeam({ homeId, awayId }: Matchup, teamId: string): boolean {
  return homeId === teamId || awayId === teamId;
}

function getUpdateSeason(update: ResolvedUpdate): number {
  return update.season ?? getSeasonOfDate(update.date);
}

function isLinkOfUpdate(link: SourceLink, update: ResolvedUpdate): boolean {
  return (
    link.sourceId === update.sourceId &&
    link.sourceKey === buildSourceKey(update.source) &&
    link.season === getUpdateSeason(update)
  );
}

function checkTeamScope({ teamId }: GameSource, matchups: Matchup[]): Refusal | null {
  if (!teamId || matchups.every((matchup) => hasTeam(matchup, teamId))) return null;
  return { outcome: "rejected", reason: `This feed key may post only games of ${teamId}.` };
}

/** Applies updates to games in memory, one after another. */
export class GameBatch {
  readonly games: GameDraft[];
  readonly acceptedUpdates: AcceptedUpdate[] = [];

  constructor(
    storedGames: GameDraft[],
    private readonly now: Date,
  ) {
    this.games = sortBy(storedGames, [(game) => game.fields.gameNumber]);
  }

  applyUpdate(reportedUpdate: ResolvedUpdate): BatchResult {
    const knownGame = this.findGame(reportedUpdate);
    const game: GameDraft = knownGame ?? {
      ...createBlankGame(reportedUpdate),
      id: UNASSIGNED_ID,
      stored: null,
    };
    const update = orientUpdate(game, reportedUpdate);
    const scopeRefusal = checkTeamScope(update.source, [game.fields, update]);
    if (scopeRefusal) return { game: knownGame, refusal: scopeRefusal };
    const refusal = checkUpdate(game, update, this.now);
    if (refusal) {
      // The link keeps this source's other game of a doubleheader from matching the same game.
      // A final that rejects an update is not linked, as the update may be that other game.
      if (refusal.outcome === "stale" || game.fields.status !== "final")
        this.linkSourceId(game, update);
      return { game: knownGame, refusal };
    }

    if (!knownGame) this.games.push(game);
    this.linkSourceId(game, update);
    Object.assign(game, reviseDuplicateId(game, update));
    const { fields: previousFields, state: previousState } = game;
    game.state = mergeFeedState(game, update, this.now);
    game.fields = mergeFields(game, update);
    game.sourceUpdatedAt = update.updatedAt;
    this.renumberGames(previousFields);
    this.renumberGames(game.fields);
    this.acceptedUpdates.push({
      game,
      update,
      precedence: getDetailPrecedence(previousState, update.source.kind),
      swapsSides: hasOppositeSides(previousFields, update),
    });
    return { game, refusal: null };
  }

  private findGame(update: ResolvedUpdate): GameDraft | undefined {
    if (update.gameId) return this.games.find((game) => game.id === update.gameId);
    const gamesOnDate = this.listGamesBetweenTeams(update).filter(
      ({ fields, state }) => fields.date === update.date || state.movedFrom?.date === update.date,
    );
    const linked = this.findLink(update);
    if (!linked || (linked.link.isDuplicate && hasDiverged(linked.game, update))) {
      return matchGame(gamesOnDate, update);
    }
    const { fields, heldFields } = linked.game;
    if (fields.date === update.date || hasStarted(fields) || heldFields) return linked.game;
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

  private findLink(update: ResolvedUpdate): { game: GameDraft; link: SourceLink } | undefined {
    for (const game of this.games) {
      const link = game.sourceLinks.find((candidate) => isLinkOfUpdate(candidate, update));
      if (link && game.fields.sport === update.sport) return { game, link };
    }
    return undefined;
  }

  private linkSourceId(game: GameDraft, update: ResolvedUpdate): void {
    const linked = this.findLink(update);
    const { source, sourceId } = update;
    if (sourceId === undefined || linked?.game === game) return;
    if (linked) {
      linked.game.sourceLinks = linked.game.sourceLinks.filter((link) => link !== linked.link);
      const isObsolete =
        listSourceLinks(linked.game, source).length === 0 && !hasStarted(linked.game.fields);
      if (isObsolete) this.replaceGame(linked.game, game, source);
    }
    const isDuplicate = listSourceLinks(game, source).length > 0;
    const link = {
      sourceKey: buildSourceKey(source),
      sourceId,
      season: getUpdateSeason(update),
      isDuplicate,
    };
    game.sourceLinks = [...game.sourceLinks, link];
  }

  private replaceGame(obsoleteGame: GameDraft, replacement: GameDraft, source: GameSource): void {
    const { date, gameNumber } = obsoleteGame.fields;
    const movedFrom = { date, gameNumber, wasLive: false, rescheduledBy: source.name };
    replacement.state = { movedFrom, ...replacement.state };
    // Other features learn that the game has left its date as they do for any postponement.
    obsoleteGame.fields = { ...obsoleteGame.fields, status: "postponed" };
    obsoleteGame.replacement = replacement;
    this.renumberGames(obsoleteGame.fields);
  }

  private listGamesBetweenTeams({ homeId, awayId }: Matchup): GameDraft[] {
    return this.games.filter(
      ({ fields, replacement }) =>
        !replacement && hasTeam(fields, homeId) && hasTeam(fields, awayId),
    );
  }

  private renumberGames(matchup: Matchup): void {
    const games = this.listGamesBetweenTeams(matchup).filter(
      ({ fields }) => fields.date === matchup.date,
    );
    // Where start times do not decide, games that were already on this date keep their order.
    const orderedGames = sortBy(games, [
      (game) => (game.stored?.row.date === matchup.date ? 0 : 1),
    ]);
    for (const [gameNumber, game] of numberGames(orderedGames)) {
      game.fields = { ...game.fields, gameNumber };
    }
  }
}
