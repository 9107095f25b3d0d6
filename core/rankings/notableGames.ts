import type { ResumeGame } from "../schemas/rpi";
import type { Site } from "./sites";

const NOTABLE_GAME_COUNT = 3;
const SITES_HARDEST_FIRST: Site[] = ["away", "neutral", "home"];

function sortHardestFirst(games: ResumeGame[]): ResumeGame[] {
  return [...games].sort(
    (first, second) =>
      first.opponentRank - second.opponentRank ||
      SITES_HARDEST_FIRST.indexOf(first.site) - SITES_HARDEST_FIRST.indexOf(second.site),
  );
}

/** One game for each opponent, so that a sweep does not fill the list. */
function takeNotableGames(games: ResumeGame[]): ResumeGame[] {
  return games
    .filter((game) => game === games.find(({ opponentId }) => opponentId === game.opponentId))
    .slice(0, NOTABLE_GAME_COUNT);
}

export function listBestWins(games: ResumeGame[]): ResumeGame[] {
  const wins = games.filter((game) => game.teamRuns > game.opponentRuns);
  return takeNotableGames(sortHardestFirst(wins));
}

export function listWorstLosses(games: ResumeGame[]): ResumeGame[] {
  const losses = games.filter((game) => game.teamRuns < game.opponentRuns);
  return takeNotableGames(sortHardestFirst(losses).reverse());
}
