import type { BracketOpener } from "../schemas/bracket";
import type { Game } from "../schemas/games";
import { hasTeam, isAmongTeams } from "./gameGroups";
import { findNationalRounds, findRegionalWeek } from "./nationalTournament";
import type { League, ScheduleGame } from "./scheduleGame";

/** Whether both teams of `game` have a stated World Series opener on or before its date. */
export function followsStatedOpeners(
  { date, homeId, awayId }: Pick<Game, "date" | "homeId" | "awayId">,
  openers: BracketOpener[],
): boolean {
  const hasOpened = (teamId: string) =>
    openers.some((opener) => opener.date <= date && hasTeam(opener, teamId));
  return hasOpened(homeId) && hasOpened(awayId);
}

/** Gives the games of stated regionals and openers their stage, unless one is reported. */
export function applyStatedStages(schedule: ScheduleGame[], league: League): ScheduleGame[] {
  const { sites = [], openers = [] } = league.field ?? {};
  const regionals = sites.filter(({ stage }) => stage === "regional");
  if (regionals.length === 0 && openers.length === 0) return schedule;

  const rounds = findNationalRounds(schedule, league);
  const regionalWeek = findRegionalWeek(rounds, schedule, league.sport);
  const isInStatedRegional = (game: ScheduleGame) =>
    game.week >= regionalWeek && regionals.some(({ teamIds }) => isAmongTeams(game, teamIds));
  return schedule.map((game) => {
    if (game.reportedStage !== null) return game;
    if (followsStatedOpeners(game, openers)) return { ...game, reportedStage: "world_series" };
    return isInStatedRegional(game) ? { ...game, reportedStage: "regional" } : game;
  });
}
