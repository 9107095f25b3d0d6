import assert from "node:assert";

import { isEqual } from "es-toolkit";

import {
  addStats,
  normalizeBoxLine,
  selectReplacedLines,
} from "@chalkline/core/games/updates/mergeDetails";
import { swapSide } from "@chalkline/core/games/updates/swapSides";
import type { BoxLineUpdate } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";

import type { DetailUpdate } from "./detailDigests";
import type { PlayerRegistry, Roster } from "../../catalog/players/playerRegistry";
import type { BoxLineRow } from "./tables";

/** A box line whose player may not have an id yet. */
export type LineDraft = Omit<BoxLineRow, "playerId"> & { player: { id: string } };

/** Pinch hitter and pinch runner are roles in one game, not positions on a roster. */
const SUBSTITUTE_ROLES = /^(P[HR](\/|$))+/i;

export function getRoster({ game, update }: DetailUpdate, side: Side): Roster {
  const teamId = side === "home" ? update.homeId : update.awayId;
  return { teamId, season: game.fields.season, source: update.source, gameId: game.id };
}

export function buildLineKey({ gameId, playerId, type }: BoxLineRow): string {
  return `${gameId} ${playerId} ${type}`;
}

type PlayerLookup = (line: BoxLineUpdate, lineIndex: number) => LineDraft["player"];

/** Puts the update's roster on record, and identifies each line's player by source id or name. */
export function createRegistryLookup(
  accepted: DetailUpdate,
  registry: PlayerRegistry,
): PlayerLookup {
  const { box = [], roster = [] } = accepted.update;
  for (const side of ["home", "away"] as const) {
    const references = roster.filter((reference) => reference.side === side);
    registry.registerRoster(getRoster(accepted, side), references);
  }
  const lineups = new Map<string, LineDraft["player"][]>();
  return ({ side, type }, lineIndex) => {
    if (!lineups.has(side + type)) {
      const lines = box
        .filter((line) => line.side === side && line.type === type)
        .map((line) => ({ ...line, position: line.position?.replace(SUBSTITUTE_ROLES, "") }));
      lineups.set(side + type, registry.registerLineup(getRoster(accepted, side), lines));
    }
    const player = lineups.get(side + type)?.[lineIndex];
    assert(player, `The update has no ${side} ${type} line ${lineIndex}.`);
    return player;
  };
}

/** Gives each line the player of the stored line at the same index. */
export function createStoredLineLookup(stored: LineDraft[]): PlayerLookup {
  return ({ side, type }, lineIndex) => {
    const match = stored.find(
      (line) => line.side === side && line.type === type && line.lineIndex === lineIndex,
    );
    assert(match, `The repeated lineup has no stored ${side} ${type} line ${lineIndex}.`);
    return match.player;
  };
}

export function mergeLines(
  stored: LineDraft[],
  accepted: DetailUpdate,
  findPlayer: PlayerLookup,
): LineDraft[] {
  const { game, update, precedence, swapsSides } = accepted;
  const lines = swapsSides ? stored.map(swapSide) : stored;
  if (!update.box) return lines;

  const incoming = update.box.map(normalizeBoxLine);
  const isReplaced = selectReplacedLines(lines, incoming, precedence);
  const lineCounts = new Map<string, number>();
  const newLines = incoming.filter(isReplaced).map((line): LineDraft => {
    const { type, side, stats } = line;
    const lineIndex = lineCounts.get(side + type) ?? 0;
    lineCounts.set(side + type, lineIndex + 1);
    return {
      gameId: game.id,
      player: findPlayer(line, lineIndex),
      type,
      side,
      lineIndex,
      number: line.number || null,
      position: line.position || null,
      starter: line.starter ?? null,
      decision: line.type === "pitch" ? (line.decision ?? null) : null,
      stats,
    };
  });
  return [...lines.filter((line) => !isReplaced(line)), ...newLines];
}

/** A player has one line of each type: a repeated line counts once, and a second stint is added. */
export function buildRows(lines: LineDraft[]): Map<string, BoxLineRow> {
  const rows = new Map<string, BoxLineRow>();
  for (const { player, ...line } of lines) {
    // With the spread first, V8 would give each row a hidden class of its own.
    const row = { playerId: player.id, ...line };
    const key = buildLineKey(row);
    const firstRow = rows.get(key);
    if (!firstRow) {
      rows.set(key, row);
    } else if (!isEqual(firstRow.stats, row.stats)) {
      firstRow.stats = addStats(firstRow.stats, row.stats);
      firstRow.decision ??= row.decision;
    }
  }
  return rows;
}
