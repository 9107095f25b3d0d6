import { isExhibition } from "../games/gameSeason";
import type { Stage } from "../schemas/games";
import { findConferenceTournament, MAX_TOURNAMENT_WEEK_COUNT } from "./conferenceTournaments";
import { findNationalRounds, findRegionalWeek, type NationalRound } from "./nationalTournament";
import { groupByConference, type League, type ScheduleGame } from "./scheduleGame";

export type GetStage = (game: ScheduleGame) => Stage;

/** Settles the stage of each game of `schedule`. A reported stage outranks an inferred one. */
export function inferStages(
  schedule: ScheduleGame[],
  league: League,
): { getStage: GetStage; nationalRounds: NationalRound[] } {
  const stages = new Map<ScheduleGame, Stage>();
  for (const game of schedule) {
    const { date, reportedStage: stage, reportedPostseason: postseason } = game;
    if (isExhibition({ date, stage, postseason })) stages.set(game, "exhibition");
  }

  const seasonGames = schedule.filter((game) => !stages.has(game));
  const nationalRounds = findNationalRounds(seasonGames, league);
  for (const { stage, games } of nationalRounds) {
    for (const game of games) stages.set(game, stage);
  }

  const regionalWeek = findRegionalWeek(nationalRounds, seasonGames, league.sport);
  for (const games of groupByConference(seasonGames.filter((game) => game.week < regionalWeek))) {
    for (const game of findConferenceTournament(games, regionalWeek)) {
      if (!game.reportedConferenceGame) stages.set(game, "conference_tournament");
    }
  }

  // Near the regionals, a marked game between conferences more likely has an outdated membership.
  const isMarkedTournamentGame = ({ reportedPostseason, conferenceId, week }: ScheduleGame) =>
    reportedPostseason &&
    (conferenceId !== null || week >= regionalWeek - MAX_TOURNAMENT_WEEK_COUNT);
  const getStage: GetStage = (game) =>
    game.reportedStage ??
    stages.get(game) ??
    (isMarkedTournamentGame(game) ? "conference_tournament" : "regular");
  return { getStage, nationalRounds };
}
