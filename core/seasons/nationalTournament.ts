import { countBy, maxBy } from "es-toolkit";

import type { Sport } from "../games/sports";
import { isNationalStage, type NationalStage } from "../games/stages";
import { REGIONAL_TEAM_COUNT, WORLD_SERIES_TEAM_COUNT } from "../tournaments/formats";
import { estimateRegionalWeek } from "./calendar";
import { groupConnectedGames, groupGames, listTeamIds, type GameGroup } from "./gameGroups";
import type { League, ScheduleGame } from "./scheduleGame";

const NEXT_STAGES = {
  regional: "super_regional",
  super_regional: "world_series",
  world_series: "world_series",
} as const;

/** A schedule with fewer games does not show when its regionals are due. */
const MIN_SEASON_GAME_COUNT = 1000;
/** One mistaken source's games are connected through its team, so they make one site. */
const MIN_EARLY_ROUND_SITE_COUNT = 4;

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
 * The stage that most of a week's `markedGames` have. A game that states none counts for the expected
 * stage, so that one mistaken source cannot relabel the week.
 */
function chooseStage(markedGames: ScheduleGame[], previousStage?: NationalStage): NationalStage {
  const expectedStage = previousStage ? NEXT_STAGES[previousStage] : inferFirstStage(markedGames);
  const isExpectationFirm =
    previousStage || groupConnectedGames(markedGames).length >= MIN_EARLY_ROUND_SITE_COUNT;
  const votes = markedGames
    .map(({ reportedStage }) => reportedStage ?? (isExpectationFirm ? expectedStage : null))
    .filter(isNationalStage);
  const voteCounts = countBy(votes, (stage) => stage);
  return maxBy([expectedStage, ...votes], (stage) => voteCounts[stage] ?? 0);
}

/**
 * Whether a week's `markedGames` state a round or are mostly between conferences. Before the
 * regionals are due, they must also be at several sites.
 */
function opensTournament(markedGames: ScheduleGame[], isEarly: boolean): boolean {
  const nationalGames = markedGames.filter(
    (game) => game.reportedStage !== null || game.conferenceId === null,
  );
  if (isEarly && groupConnectedGames(nationalGames).length < MIN_EARLY_ROUND_SITE_COUNT) {
    return false;
  }
  return (
    markedGames.some((game) => game.reportedStage !== null) ||
    nationalGames.length > markedGames.length / 2
  );
}

/** Splits the national tournament into rounds, with the unmarked games between teams of its field. */
export function findNationalRounds(
  schedule: ScheduleGame[],
  { sport, conferenceIds }: League,
): NationalRound[] {
  const dueWeek =
    schedule.length < MIN_SEASON_GAME_COUNT ? -Infinity : estimateRegionalWeek(schedule, sport);
  const rounds: NationalRound[] = [];
  const fieldTeamIds = new Set<string>();
  for (const weekGames of groupGames(schedule, getRoundWeek)) {
    const markedGames = weekGames.filter(
      (game) => isMarked(game) && conferenceIds.has(game.homeId) && conferenceIds.has(game.awayId),
    );
    const previousStage = rounds.at(-1)?.stage;
    const isEarly = getRoundWeek(weekGames[0]) < dueWeek;
    if (!previousStage && !opensTournament(markedGames, isEarly)) continue;

    for (const teamId of listTeamIds(markedGames)) fieldTeamIds.add(teamId);
    const [firstGame, ...otherGames] = weekGames.filter(
      (game) => fieldTeamIds.has(game.homeId) && fieldTeamIds.has(game.awayId),
    );
    if (!firstGame) continue;
    const stage = chooseStage(markedGames, previousStage);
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
