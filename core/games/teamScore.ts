import { addOutcome, EMPTY_RECORD, getOutcome, type Outcome } from "./results";
import type { Game } from "../schemas/games";
import type { GameLogEntry } from "../schemas/players";

/** A game's score from one team's point of view. */
type TeamScore = Pick<GameLogEntry, "status" | "teamRuns" | "opponentRuns">;

export function getTeamScore(
  { status, homeId, homeRuns, awayRuns }: Game,
  teamId: string,
): TeamScore {
  return homeId === teamId
    ? { status, teamRuns: homeRuns, opponentRuns: awayRuns }
    : { status, teamRuns: awayRuns, opponentRuns: homeRuns };
}

/** "W 5–2", or null unless the game is final. */
export function formatResult({ status, teamRuns, opponentRuns }: TeamScore): string | null {
  if (status !== "final" || teamRuns === null || opponentRuns === null) return null;
  return `${getOutcome(teamRuns, opponentRuns)} ${teamRuns}–${opponentRuns}`;
}

/** The outcomes, record and run totals of the team `teamId` in `finals`. */
export function summarizeFinals(finals: Game[], teamId: string) {
  const outcomes: Outcome[] = [];
  let runsScored = 0;
  let runsAllowed = 0;
  for (const game of finals) {
    const { teamRuns, opponentRuns } = getTeamScore(game, teamId);
    if (teamRuns === null || opponentRuns === null) continue;
    outcomes.push(getOutcome(teamRuns, opponentRuns));
    runsScored += teamRuns;
    runsAllowed += opponentRuns;
  }
  return { outcomes, record: outcomes.reduce(addOutcome, EMPTY_RECORD), runsScored, runsAllowed };
}
