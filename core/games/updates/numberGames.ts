import type { TrackedGame } from "./trackedGame";

function compareStarts(a: TrackedGame, b: TrackedGame): number {
  if (a.fields.startTime && b.fields.startTime) {
    return a.fields.startTime.localeCompare(b.fields.startTime);
  }
  if (a.state.localStartTime && b.state.localStartTime) {
    return a.state.localStartTime.localeCompare(b.state.localStartTime);
  }
  return 0;
}

/**
 * Numbers the games between two teams on one date. A game keeps the number that a source stated,
 * and the others take the free numbers by start time, else in the order of `games`.
 */
export function numberGames<Game extends TrackedGame>(games: Game[]): Map<number, Game> {
  const gamesByNumber = new Map<number, Game>();
  const unnumberedGames: Game[] = [];
  for (const game of [...games].sort(compareStarts)) {
    const { reportedGameNumber } = game.state;
    if (reportedGameNumber && !gamesByNumber.has(reportedGameNumber)) {
      gamesByNumber.set(reportedGameNumber, game);
    } else {
      unnumberedGames.push(game);
    }
  }
  let gameNumber = 1;
  for (const game of unnumberedGames) {
    while (gamesByNumber.has(gameNumber)) gameNumber++;
    gamesByNumber.set(gameNumber, game);
  }
  return gamesByNumber;
}
