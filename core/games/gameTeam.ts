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

/** A final shows the rank of its date, and an unfinished game `latestRank`. */
export function getRankAtGame(
  { status, pregame }: Pick<Game, "status" | "pregame">,
  side: Side,
  latestRank: number | null,
): number | null {
  return status === "final" && pregame ? pregame[`${side}Rank`] : latestRank;
}

/** `team`, which plays in `game`, with the poll rank and the record of that game's date. */
export function getTeamAtGame(game: Game, team: Team): Team {
  const side = team.id === game.homeId ? "home" : "away";
  const record = getRecordAtGame(game, side);
  return record ? { ...team, pollRank: getRankAtGame(game, side, team.pollRank), record } : team;
}
