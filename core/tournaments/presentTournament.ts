import { compact, omit } from "es-toolkit";

import type { BracketNode } from "../schemas/bracket";
import type { Game } from "../schemas/games";
import type { Site, TournamentSites } from "../schemas/tournament";
import { findNextMatchup, getMatchup, type ResultSource, type TeamSource } from "./formats";
import type { SlotState } from "./playBracket";
import type { ResolvedSite } from "./resolvedSite";
import type { ResolvedTournament } from "./resolveTournament";
import { buildNodeId } from "./siteIds";

type GamesById = ReadonlyMap<string, Game>;

function describeSource(site: ResolvedSite, source: TeamSource): string | null {
  if (source.kind === "entrant") return site.entrantLabels[source.index] ?? null;
  const { name, round } = getMatchup(site.format, source.slot);
  const isUnlinked = round === 1 && !site.areOpenersLinked;
  const origin = isUnlinked ? "an opener" : (name ?? `Game ${source.slot}`);
  return `${source.kind === "winner" ? "Winner" : "Loser"} of ${origin}`;
}

function findNextNodeId(site: ResolvedSite, state: SlotState, kind: ResultSource["kind"]) {
  const { matchup } = state;
  if (matchup.round === 1 && !site.areOpenersLinked) return null;
  const rematch = site.slots.find(
    (other) =>
      other.matchup === matchup && other.slot > state.slot && other.necessity !== "not_needed",
  );
  const slot = rematch?.slot ?? findNextMatchup(site.format, matchup, kind)?.slots[0];
  return slot === undefined ? null : buildNodeId(site.id, slot);
}

function presentNode(site: ResolvedSite, state: SlotState, gamesById: GamesById): BracketNode {
  const { slot, matchup, necessity, teamIds, winnerId } = state;
  const game = state.game && necessity !== "not_needed" ? gamesById.get(state.game.id) : undefined;
  return {
    id: buildNodeId(site.id, slot),
    round: matchup.round,
    path: matchup.path,
    slot,
    gameId: game?.id ?? null,
    nextWinNodeId: findNextNodeId(site, state, "winner"),
    nextLoseNodeId: findNextNodeId(site, state, "loser"),
    necessity,
    teamIds,
    placeholders: matchup.sources.map((source, index) =>
      teamIds[index] ? null : describeSource(site, source),
    ),
    winnerId,
    openerDate: site.openerDates[slot - 1] ?? null,
    game: game ?? null,
  };
}

function listEliminatedIds({ teamIds, winnerId, slots, format }: ResolvedSite): string[] {
  const isEliminatedBy = (teamId: string, state: SlotState) =>
    state.teamIds.includes(teamId) &&
    state.clinchingIds.some((id) => id === state.winnerId && id !== teamId) &&
    !findNextMatchup(format, state.matchup, "loser");
  return teamIds.filter((teamId) =>
    winnerId ? teamId !== winnerId : slots.some((state) => isEliminatedBy(teamId, state)),
  );
}

function presentSite(site: ResolvedSite, gamesById: GamesById): Site {
  return {
    ...omit(site, ["format", "slots", "entrantLabels", "areOpenersLinked", "openerDates"]),
    eliminatedIds: listEliminatedIds(site),
    nodes: site.slots.map((state) => presentNode(site, state, gamesById)),
  };
}

/** Converts `tournament` to the API's shape, with each node's game taken from `games`. */
export function presentTournament(tournament: ResolvedTournament, games: Game[]): TournamentSites {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  return {
    regionals: tournament.regionals.map((site) => presentSite(site, gamesById)),
    superRegionals: tournament.superRegionals.map((site) => presentSite(site, gamesById)),
    worldSeries: tournament.worldSeries && presentSite(tournament.worldSeries, gamesById),
    unassignedGames: compact(tournament.unassignedGames.map(({ id }) => gamesById.get(id))),
  };
}
