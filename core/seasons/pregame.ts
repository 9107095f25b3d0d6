import { roundProbability } from "../forecast/model";
import { compareText } from "../format/compareText";
import { EMPTY_RECORD, isCountedFinal } from "../games/results";
import type { Poll } from "../rankings/polls";
import { addFinal, getRecordOnDate } from "../rankings/records";
import type { Pregame } from "../schemas/games";
import type { RecordDifference, TeamRecord } from "../schemas/teams";
import { groupGames, groupGamesByTeam } from "./gameGroups";
import type { StructuredGame } from "./inferSeasonStructure";
import { isCalledOff } from "./scheduleGame";

/** The date of the first game that a team has yet to finish after its latest final. */
function findNextDate(teamGames: StructuredGame[]): string | undefined {
  const latestFinalIndex = teamGames.map((game) => game.status).lastIndexOf("final");
  return teamGames.slice(latestFinalIndex + 1).find((game) => !isCalledOff(game))?.date;
}

/**
 * Maps the ids of `games`, which are in playing order, to the records, ranks and forecast before
 * each. Games beyond both teams' next date are left out, or every final would rewrite all of them.
 */
export function calculatePregames(
  games: StructuredGame[],
  polls: Poll[],
  differences: ReadonlyMap<string, RecordDifference>,
  homeWinProbabilities: ReadonlyMap<string, number>,
): Map<string, Pregame> {
  const newestPolls = [...polls].sort((first, second) => compareText(second.date, first.date));
  const nextDates = new Map(
    [...groupGamesByTeam(games)].map(([teamId, teamGames]) => [teamId, findNextDate(teamGames)]),
  );
  const records = new Map<string, TeamRecord>();
  const pregames = new Map<string, Pregame>();

  for (const dateGames of groupGames(games, (game) => game.date)) {
    const { date } = dateGames[0];
    const poll = newestPolls.find((candidate) => candidate.date <= date);
    const ranks = new Map(poll?.ranks.map(({ teamId, rank }) => [teamId, rank]));
    const isReached = (teamId: string) => date <= (nextDates.get(teamId) ?? date);
    const getRecord = (teamId: string): Pregame["homeRecord"] => {
      const counted = records.get(teamId) ?? EMPTY_RECORD;
      const { wins, losses, ties } = getRecordOnDate(counted, differences.get(teamId), date);
      return [wins, losses, ties];
    };

    for (const game of dateGames) {
      const { id, homeId, awayId } = game;
      if (isReached(homeId) || isReached(awayId)) {
        pregames.set(id, {
          homeRecord: getRecord(homeId),
          awayRecord: getRecord(awayId),
          homeRank: ranks.get(homeId) ?? null,
          awayRank: ranks.get(awayId) ?? null,
          homeWinProbability: roundProbability(homeWinProbabilities.get(id) ?? 0.5),
        });
      }
      if (isCountedFinal(game)) addFinal(records, game);
    }
  }
  return pregames;
}
