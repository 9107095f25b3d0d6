import { isExhibition } from "../games/gameSeason";
import type { Stage } from "../schemas/games";
import { findConferenceTournament } from "./conferenceTournaments";
import { findNationalRounds, findRegionalWeek, type NationalRound } from "./nationalTournament";
import { groupByConference, type League, type ScheduleGame } from "./scheduleGame";

export type GetStage = (game: ScheduleGame) => Stage;

/** Settles the stage of each game of `schedule`. A reported stage outranks an inferred one. */
export function inferStages(
  schedule: ScheduleGame[],
  { sport, conferenceIds }: League,
): { getStage: GetStage; nationalRounds: NationalRound[] } {
  const stages = new Map<ScheduleGame, Stage>();
  for (const game of schedule) {
    const { date, reportedStage: stage, reportedPostseason: postseason } = game;
    if (isExhibition({ date, stage, postseason })) stages.set(game, "exhibition");
  }

  const seasonGames = schedule.filter((game) => !stages.has(game));
  const nationalRounds = findNationalRounds(seasonGames, conferenceIds);
  for (const { stage, games } of nationalRounds) {
    for (const game of games) stages.set(game, stage);
  }

  const regionalWeek = findRegionalWeek(nationalRounds, seasonGames, sport);
  for (const games of groupByConference(seasonGames.filter((game) => game.week < regionalWeek))) {
    for (const game of findConferenceTournament(games, regionalWeek)) {
      if (!game.reportedConferenceGame) stages.set(game, "conference_tournament");
    }
  }

  const getStage: GetStage = (game) =>
    game.reportedStage ??
    stages.get(game) ??
    (game.reportedPostseason ? "conference_tournament" : "regular");
  return { getStage, nationalRounds };
}
