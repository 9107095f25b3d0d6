import { addDays } from "../format/dates";
import { findLoserId } from "../games/results";
import { groupConnectedGames, groupGamesByTeam, listTeamIds } from "../seasons/gameGroups";
import { findWinnerId, haveSameTeams, type BracketGame } from "./bracketGames";

/** Sunday and Saturday, as `getUTCDay` numbers them. */
const TITLE_WEEKDAYS = [0, 6];
const MIN_DAYS_BEFORE_TITLE_GAME = 2;
/** This many teams play the same first three games in single and in double elimination. */
const SMALLEST_TEAM_COUNT = 4;

/** The finals after which the winner has not played again. */
function listClosingWins(finals: BracketGame[]): BracketGame[] {
  return [...groupGamesByTeam(finals)].flatMap(([teamId, games]) =>
    games.slice(-1).filter((game) => findWinnerId(game) === teamId),
  );
}

/** Whether the loser of `lastFinal` is out under every format that `finals` fit. */
function isLoserEliminated(lastFinal: BracketGame, finals: BracketGame[]): boolean {
  const gamesByTeam = [...groupGamesByTeam(finals)];
  const isSingleElimination =
    gamesByTeam.length > SMALLEST_TEAM_COUNT &&
    gamesByTeam.every(([teamId, games]) =>
      games.slice(0, -1).every((game) => findWinnerId(game) === teamId),
    );
  const isPlayedInSeries = gamesByTeam.some(
    ([, [first, second]]) => second && haveSameTeams(first, second),
  );
  const losses = finals
    .filter((game) => findLoserId(game) === findLoserId(lastFinal))
    .filter((game) => !isPlayedInSeries || haveSameTeams(game, lastFinal));
  return isSingleElimination || losses.length >= 2;
}

/** Whether the results alone show that `lastFinal` ended the tournament. */
function isConclusive(lastFinal: BracketGame, finals: BracketGame[]): boolean {
  const latestOpeningDate = addDays(lastFinal.date, -MIN_DAYS_BEFORE_TITLE_GAME);
  return (
    TITLE_WEEKDAYS.includes(new Date(lastFinal.date).getUTCDay()) &&
    finals.some(({ date }) => date <= latestOpeningDate) &&
    listClosingWins(finals).length === 1 &&
    isLoserEliminated(lastFinal, finals)
  );
}

/**
 * The final that decided a conference tournament, whose `games` are in playing order. Formats vary,
 * so a result that is not conclusive counts only once its winner is among `bidIds`, the
 * conference's teams in the national field.
 */
export function findTitleGame(games: BracketGame[], bidIds: string[]): BracketGame | null {
  const finals = games.filter(({ status }) => status === "final");
  const lastFinal = finals.at(-1);
  if (!lastFinal) return null;
  const hasGamesLeft = games.some(
    (game) =>
      (game.status === "scheduled" || game.status === "live") &&
      game.date >= lastFinal.date &&
      !haveSameTeams(game, lastFinal),
  );
  const hasMissingGames =
    groupConnectedGames(finals).length > 1 || listTeamIds(finals).length < SMALLEST_TEAM_COUNT;
  if (hasGamesLeft || hasMissingGames) return null;

  // Another recent winner means that the game between the two never arrived.
  const recentWins = listClosingWins(finals).filter(
    ({ date }) => date >= addDays(lastFinal.date, -1),
  );
  const otherBidIds = bidIds.filter((teamId) => teamId !== findWinnerId(lastFinal));
  const isConfirmed =
    recentWins.length === 1 &&
    otherBidIds.length < bidIds.length &&
    otherBidIds.every((teamId) => finals.some((game) => findLoserId(game) === teamId));
  return isConfirmed || isConclusive(lastFinal, finals) ? lastFinal : null;
}

/** Without a title game, a conference's only team in the national field holds its automatic bid. */
export function findConferenceChampionId(games: BracketGame[], bidIds: string[]): string | null {
  const titleGame = findTitleGame(games, bidIds);
  if (titleGame) return findWinnerId(titleGame);
  const [bidId, otherBidId] = bidIds;
  return games.length > 0 && bidId && !otherBidId ? bidId : null;
}

/** The teams of `game`, one of `games`, that are certain to take the title by winning it. */
export function listTitleClinchingIds(
  game: BracketGame,
  games: BracketGame[],
  bidIds: string[],
): string[] {
  return listTeamIds([game]).filter((teamId) => {
    const win: BracketGame = {
      ...game,
      status: "final",
      homeRuns: Number(teamId === game.homeId),
      awayRuns: Number(teamId === game.awayId),
    };
    const gamesAfterWin = games.map((other) => (other === game ? win : other));
    return findTitleGame(gamesAfterWin, bidIds) === win;
  });
}
