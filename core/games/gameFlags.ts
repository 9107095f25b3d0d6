import { findUnderdog } from "../forecast/underdog";
import type { Game } from "../schemas/games";
import { isSuspended } from "./gameStatus";

const LATE_INNING_COUNT = 3;
const MAX_CLOSE_MARGIN = 2;

export const GAME_FLAG_LABELS = {
  close: "Close & late",
  upsetAlert: "Upset alert",
  upset: "Upset",
};
export type GameFlag = keyof typeof GAME_FLAG_LABELS;

/** Whether `game` is being played in its last three scheduled innings or in extra innings. */
function isLate(game: Game): boolean {
  const { status, inning, scheduledInnings } = game;
  if (status !== "live" || inning === null || isSuspended(game)) return false;
  return inning > scheduledInnings - LATE_INNING_COUNT;
}

function getHomeLead({ homeRuns, awayRuns }: Game): number | null {
  return homeRuns === null || awayRuns === null ? null : homeRuns - awayRuns;
}

function isUnderdogAhead(game: Game): boolean {
  const homeLead = getHomeLead(game);
  if (!homeLead || !game.pregame || game.stage === "exhibition") return false;
  return findUnderdog(game.pregame) === (homeLead > 0 ? "home" : "away");
}

export function isCloseAndLate(game: Game): boolean {
  const homeLead = getHomeLead(game);
  return homeLead !== null && Math.abs(homeLead) <= MAX_CLOSE_MARGIN && isLate(game);
}

/** The reason, if any, for which `game` stands out. An upset outranks a close score. */
export function findGameFlag(game: Game): GameFlag | null {
  if (game.status === "final") return isUnderdogAhead(game) ? "upset" : null;
  if (isLate(game) && isUnderdogAhead(game)) return "upsetAlert";
  return isCloseAndLate(game) ? "close" : null;
}
