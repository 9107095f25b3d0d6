import type { Game } from "../schemas/games";
import type { Team } from "../schemas/teams";
import { addOutcome, getOutcome, isCountedFinal } from "./results";

/**
 * `team`, which plays in `game`, with the poll rank and the record of that game's date.
 * The record of a final includes it. An unfinished game shows the rank in the latest poll.
 */
export function getTeamAtGame(game: Game, team: Team): Team {
  const { pregame, status } = game;
  if (!pregame) return team;
  const side = team.id === game.homeId ? "home" : "away";
  const [wins, losses, ties] = pregame[`${side}Record`];
  const pollRank = status === "final" ? pregame[`${side}Rank`] : team.pollRank;
  const record = { wins, losses, ties };
  if (!isCountedFinal(game)) return { ...team, pollRank, record };

  const { homeRuns, awayRuns } = game;
  const outcome = side === "home" ? getOutcome(homeRuns, awayRuns) : getOutcome(awayRuns, homeRuns);
  return { ...team, pollRank, record: addOutcome(record, outcome) };
}
