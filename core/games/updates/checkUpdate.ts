import { MINUTE_MS } from "../../format/durations";
import type { GameStatus } from "../../schemas/games";
import { hasTeam } from "../../seasons/gameGroups";
import { findDateError } from "./checkDate";
import { hasOtherSource } from "./reporters";
import { findStaleReason, isStalledPush } from "./staleness";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export interface Rejection {
  outcome: "stale" | "rejected";
  reason: string;
}

function findTeamError({ fields, state }: TrackedGame, update: ResolvedUpdate): string | null {
  const { teamId, name } = update.source;
  if (teamId && !(hasTeam(fields, teamId) && hasTeam(update, teamId))) {
    return `This feed key may post only games of ${teamId}.`;
  }
  if (!hasTeam(fields, update.homeId) && !hasTeam(fields, update.awayId)) {
    return `sourceId already names the game between ${fields.awayId} and ${fields.homeId}.`;
  }
  const changesOpponent = !hasTeam(fields, update.homeId) || !hasTeam(fields, update.awayId);
  if (teamId && changesOpponent && hasOtherSource(state, name)) {
    return `Another source lists this game between ${fields.awayId} and ${fields.homeId}. Send a game against another opponent under a new sourceId.`;
  }
  return null;
}

function findClockError(update: ResolvedUpdate, now: Date): string | null {
  return Date.parse(update.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS
    ? "updatedAt is more than 10 minutes in the future. Check the sender's clock."
    : null;
}

/** Rejects an update whose teams, timestamp or date make it no valid report of `game`. */
export function validateUpdate(
  game: TrackedGame,
  update: ResolvedUpdate,
  now: Date,
): Rejection | null {
  const reason =
    findTeamError(game, update) ?? findClockError(update, now) ?? findDateError(game, update, now);
  return reason ? { outcome: "rejected", reason } : null;
}

function findStatusError({ fields, overrides }: TrackedGame, status: GameStatus): string | null {
  if (fields.status === "final" && status !== "final") return "A final game stays final.";
  if (fields.status === "live" && status === "scheduled") {
    return "A live game cannot return to scheduled.";
  }
  if (overrides?.status && overrides.status !== status) {
    return `An admin's correction holds this game as ${overrides.status}.`;
  }
  return null;
}

function findScoreError({ fields, overrides }: TrackedGame, update: ResolvedUpdate): string | null {
  const { homeRuns = fields.homeRuns, awayRuns = fields.awayRuns } = { ...update, ...overrides };
  const isScoreMissing = update.status === "final" && (homeRuns === null || awayRuns === null);
  return isScoreMissing ? "A final game needs both teams' runs." : null;
}

/** Returns why a valid `update` must not be applied to `game`, or `null` if it may be. */
export function checkUpdate(
  game: TrackedGame,
  update: ResolvedUpdate,
  now: Date,
): Rejection | null {
  const staleReason = findStaleReason(game, update, now);
  if (staleReason) return { outcome: "stale", reason: staleReason };
  const reason = findStatusError(game, update.status) ?? findScoreError(game, update);
  if (reason) return { outcome: "rejected", reason };
  return isStalledPush(game, update)
    ? {
        outcome: "stale",
        reason: "The update is unchanged, and another source has sent a newer one.",
      }
    : null;
}
