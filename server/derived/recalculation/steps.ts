import { recalculateStrengths } from "../forecast/recalculateStrengths";
import { recalculatePowerIndex } from "../rankings/recalculatePowerIndex";
import { recalculateRpi } from "../rpi/recalculateRpi";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";
import { recalculateStandings } from "../standings/recalculateStandings";
import { recalculateSeasonStats } from "../stats/recalculateSeasonStats";

/**
 * The steps run in this order in one transaction, so each can read what the earlier ones wrote. The
 * inferred columns of `games` are written after them: a step reads those from `inputs.loadGames`.
 */
export const RECALCULATION_STEPS: RecalculationStep[] = [
  recalculatePowerIndex,
  recalculateStandings,
  recalculateRpi,
  recalculateStrengths,
  recalculateSeasonStats,
];
