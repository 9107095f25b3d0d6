import type { Game, Side } from "../schemas/games";
import type { Team, TeamRecord } from "../schemas/teams";
import { addOutcome, getOutcome, isCountedFinal } from "./results";

/** The record of `side` on the date of `game`. The record of a final includes it. */
export function getRecordAtGame(game: Game, side: Side): TeamRecord | null {
  if (!game.pregame) return null;
  const [wins, losses, ties] = game.pregame[`${side}Record`];
  const record = { wins, losses, ties };
  if (!isCountedFinal(game)) return record;

  const { homeRuns, awayRuns } = game;
  const outcome = side === "home" ? getOutcome(homeRuns, awayRuns) : getOutcome(awayRuns, homeRuns);
  return addOutcome(record, outcome);
}

/**
 * `team`, which plays in `game`, with the poll rank and the record of that game's date.
 * An unfinished game shows the rank in the latest poll.
 */
export function getTeamAtGame(game: Game, team: Team): Team {
  const side = team.id === game.homeId ? "home" : "away";
  const record = getRecordAtGame(game, side);
  if (!game.pregame || !record) return team;
  const pollRank = game.status === "final" ? game.pregame[`${side}Rank`] : team.pollRank;
  return { ...team, pollRank, record };
}
