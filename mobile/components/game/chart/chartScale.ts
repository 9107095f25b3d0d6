import type { CurvePoint } from "@/components/game/chart/probabilityPoints";

/** Room for the teams' abbreviations. */
export const PLOT_LEFT = 40;
/** Keeps a marker at 0% or 100% inside the drawing. */
export const PLOT_INSET = 8;
export const PLOT_HEIGHT = 112;

/** Away is at the top and home at the bottom, as in a line score. */
export function getY(homeWinProbability: number): number {
  return PLOT_INSET + homeWinProbability * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

export function getX({ time }: Pick<CurvePoint, "time">, halfInningWidth: number): number {
  return PLOT_LEFT + time * halfInningWidth;
}
