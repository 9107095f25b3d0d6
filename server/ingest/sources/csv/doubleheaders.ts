import { groupBy, range, sortBy } from "es-toolkit";

import type { GameRow } from "../../games/tables";
import type { ImportRun } from "./importRun";
import type { ListedGame } from "./readGamesFile";

type Result = Pick<GameRow, "date" | "homeId" | "awayId"> &
  Partial<Pick<GameRow, "homeRuns" | "awayRuns">>;
type StoredFinal = Result & Pick<GameRow, "gameNumber">;

function getResult({ update, homeId, awayId }: ListedGame): Result {
  return { ...update, homeId, awayId };
}

/** Like `buildScoreKey`, it is the same whichever team is at home. */
function buildMatchupKey({ date, homeId, awayId }: Result): string {
  return [date, homeId, awayId].sort().join();
}

function buildScoreKey({ homeId, awayId, homeRuns, awayRuns }: Result): string {
  return [`${homeId} ${homeRuns}`, `${awayId} ${awayRuns}`].sort().join();
}

function listStoredFinals({ context, sport, season }: ImportRun): Promise<StoredFinal[]> {
  return context.database
    .selectFrom("games")
    .select(["date", "homeId", "awayId", "homeRuns", "awayRuns", "gameNumber"])
    .where((builder) => builder.and({ sport, season, status: "final" }))
    .orderBy("gameNumber")
    .execute();
}

/** Numbers the rows of one matchup: as stated, else as the stored final with that score, else in order. */
function assignNumbers(games: ListedGame[], storedFinals: StoredFinal[]): Map<ListedGame, number> {
  const hasStartTimes = games.every((game) => game.update.startTime);
  const orderedGames = hasStartTimes ? sortBy(games, [(game) => game.update.startTime]) : games;
  const candidateListers = [
    ({ update }: ListedGame) => (update.gameNumber ? [update.gameNumber] : []),
    (game: ListedGame) =>
      storedFinals
        .filter((final) => buildScoreKey(final) === buildScoreKey(getResult(game)))
        .map((final) => final.gameNumber),
    () => range(1, games.length + 1),
  ];

  const numbers = new Map<ListedGame, number>();
  for (const listCandidates of candidateListers) {
    for (const game of orderedGames.filter((candidate) => !numbers.has(candidate))) {
      const takenNumbers = [...numbers.values()];
      const freeNumber = listCandidates(game).find((number) => !takenNumbers.includes(number));
      if (freeNumber) numbers.set(game, freeNumber);
    }
  }
  return numbers;
}

/** Gives game numbers to rows without ids that share teams and date, which would else be one game. */
export async function numberDoubleheaders(
  run: ImportRun,
  games: ListedGame[],
): Promise<ListedGame[]> {
  const storedFinals = groupBy(await listStoredFinals(run), buildMatchupKey);
  const gamesByMatchup = groupBy(games, (game) => buildMatchupKey(getResult(game)));
  return Object.entries(gamesByMatchup).flatMap(([key, matchupGames]) => {
    if (matchupGames.length === 1 || matchupGames.every((game) => game.update.sourceId)) {
      return matchupGames;
    }
    return [...assignNumbers(matchupGames, storedFinals[key] ?? [])].map(([game, number]) => ({
      ...game,
      update: { ...game.update, gameNumber: game.update.gameNumber ?? number },
    }));
  });
}
