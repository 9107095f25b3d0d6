import {
  describeBases,
  formatGameStatus,
  formatOuts,
  getSituation,
  getStatusNote,
  getWinningSide,
  hasScoreToShow,
} from "./gameStatus";
import type { Bases, Game, Side } from "../schemas/games";

/** A game's state, formatted for layouts that run outside the app and cannot call its functions. */
export interface Scorebug {
  isLive: boolean;
  status: string;
  statusNote?: string;
  scores: Record<Side, string>;
  losingSide?: Side;
  bases?: { occupied: Bases; description: string };
  count?: string;
  outs?: number;
  updatedAt: string;
}

const OPPOSITE_SIDES = { home: "away", away: "home" } as const;

function formatRuns(game: Game, side: Side): string {
  return hasScoreToShow(game) ? String(game[`${side}Runs`] ?? "–") : "";
}

export function buildScorebug(game: Game): Scorebug {
  const winningSide = getWinningSide(game);
  const { count, outs, bases } = getSituation(game) ?? {};
  return {
    isLive: game.status === "live",
    status: formatGameStatus(game),
    statusNote: getStatusNote(game) ?? undefined,
    scores: { away: formatRuns(game, "away"), home: formatRuns(game, "home") },
    losingSide: winningSide ? OPPOSITE_SIDES[winningSide] : undefined,
    bases: bases ? { occupied: bases, description: describeBases(bases) } : undefined,
    count: count ?? undefined,
    outs: outs ?? undefined,
    updatedAt: game.updatedAt,
  };
}

/** "Top 5th · 1-2 · 2 outs · Runner on second", without the parts that are unknown. */
export function formatSituation(game: Game): string {
  const { count, outs = null, bases } = getSituation(game) ?? {};
  const situation = [count, formatOuts(outs), bases && describeBases(bases)];
  return [formatGameStatus(game), getStatusNote(game), ...situation].filter(Boolean).join(" · ");
}
