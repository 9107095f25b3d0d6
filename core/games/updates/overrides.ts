import { omit } from "es-toolkit";

import type { GameCorrection } from "../../schemas/feed";
import { hasStarted } from "../gameStatus";
import { hasSameScore } from "./matchGame";
import { isRepeatedPush } from "./staleness";
import { LABEL_NAMES, type ResolvedUpdate, type TrackedGame } from "./trackedGame";

function omitOverrides(
  overrides: GameCorrection,
  names: (keyof GameCorrection)[],
): GameCorrection | null {
  const remaining = omit(overrides, names);
  return Object.keys(remaining).length > 0 ? remaining : null;
}

/** Adds `correction` to `overrides`. A label that is `null` is no longer overridden. */
export function mergeOverrides(
  overrides: GameCorrection | null,
  correction: GameCorrection,
): GameCorrection | null {
  const merged = { ...overrides, ...correction };
  return omitOverrides(
    merged,
    LABEL_NAMES.filter((name) => merged[name] === null),
  );
}

function showsNewPlay(game: TrackedGame, update: ResolvedUpdate): boolean {
  if (update.status !== "live") return update.status === "final";
  const { fields } = game;
  const { inning = fields.inning, half = fields.half } = update;
  const hasNewScore = update.homeRuns !== undefined && !hasSameScore(game, update);
  return (
    fields.homeRuns === null || hasNewScore || inning !== fields.inning || half !== fields.half
  );
}

function isMakeUpGame(game: TrackedGame, update: ResolvedUpdate): boolean {
  const { fields, state, overrides } = game;
  const postponedDate = (overrides?.date && state.movedFrom?.date) ?? fields.date;
  const isRescheduled = update.date !== postponedDate && update.status !== "postponed";
  return isRescheduled || showsNewPlay(game, update);
}

/**
 * Returns the overrides of `game` that still apply to `update`. An admin's "scheduled" or
 * "postponed" says that the game is yet to be played, so it expires when a source reports that.
 */
export function expireOverrides(game: TrackedGame, update: ResolvedUpdate): GameCorrection | null {
  const { overrides, state } = game;
  if (!overrides || update.source.kind === "correction") return overrides;
  if (isRepeatedPush(state, update)) return overrides;
  const hasExpired =
    (overrides.status === "scheduled" && hasStarted(update)) ||
    (overrides.status === "postponed" && isMakeUpGame(game, update));
  return hasExpired ? omitOverrides(overrides, ["status", "statusNote"]) : overrides;
}
