import type { Sport } from "../games/sports";
import { isNationalStage, type NationalStage } from "../games/stages";
import { REGIONAL_TEAM_COUNT, WORLD_SERIES_TEAM_COUNT } from "../tournaments/formats";
import { estimateRegionalWeek } from "./calendar";
import { groupConnectedGames, groupGames, listTeamIds, type GameGroup } from "./gameGroups";
import type { ConferenceIds, ScheduleGame } from "./scheduleGame";

const NEXT_STAGES = {
  regional: "super_regional",
  super_regional: "world_series",
  world_series: "world_series",
} as const;

/** One week of the national tournament. */
export interface NationalRound {
  stage: NationalStage;
  games: GameGroup<ScheduleGame>;
}

function isMarked({ reportedStage, reportedPostseason }: ScheduleGame): boolean {
  return reportedStage === null ? reportedPostseason === true : isNationalStage(reportedStage);
}

/** No round opens before Thursday, so a midweek game finishes the previous weekend's round. */
function getRoundWeek({ week, isMidweek }: ScheduleGame): number {
  return isMidweek ? week - 1 : week;
}

/** The first round on the schedule is the regionals, unless the earlier rounds were never sent. */
function inferFirstStage(games: ScheduleGame[]): NationalStage {
  const sites = groupConnectedGames(games);
  const largestTeamCount = Math.max(...sites.map((site) => listTeamIds(site).length));
  if (largestTeamCount === 2 && games.length > sites.length) return "super_regional";
  const isWorldSeries =
    largestTeamCount > REGIONAL_TEAM_COUNT && listTeamIds(games).length <= WORLD_SERIES_TEAM_COUNT;
  return isWorldSeries ? "world_series" : "regional";
}

/**
 * Splits the national tournament into rounds. It begins in the first week whose postseason games
 * are mostly between conferences. An unmarked game between two teams of its field belongs to it.
 */
export function findNationalRounds(
  schedule: ScheduleGame[],
  conferenceIds: ConferenceIds,
): NationalRound[] {
  const rounds: NationalRound[] = [];
  const fieldTeamIds = new Set<string>();
  for (const weekGames of groupGames(schedule, getRoundWeek)) {
    const markedGames = weekGames.filter(
      (game) => isMarked(game) && conferenceIds.has(game.homeId) && conferenceIds.has(game.awayId),
    );
    const reportedStage = markedGames.map((game) => game.reportedStage).find(isNationalStage);
    const previousStage = rounds.at(-1)?.stage;
    const interconferenceCount = markedGames.filter((game) => game.conferenceId === null).length;
    if (!previousStage && !reportedStage && interconferenceCount <= markedGames.length / 2)
      continue;

    for (const teamId of listTeamIds(markedGames)) fieldTeamIds.add(teamId);
    const [firstGame, ...otherGames] = weekGames.filter(
      (game) => fieldTeamIds.has(game.homeId) && fieldTeamIds.has(game.awayId),
    );
    if (!firstGame) continue;
    const stage =
      reportedStage ?? (previousStage ? NEXT_STAGES[previousStage] : inferFirstStage(markedGames));
    rounds.push({ stage, games: [firstGame, ...otherGames] });
  }
  return rounds;
}

export function findRegionalWeek(
  rounds: NationalRound[],
  schedule: ScheduleGame[],
  sport: Sport,
): number {
  const regionalRound = rounds.find((round) => round.stage === "regional");
  return regionalRound?.games[0].week ?? estimateRegionalWeek(schedule, sport);
}
