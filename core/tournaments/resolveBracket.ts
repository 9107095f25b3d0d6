import { getWinningSide } from "../games/gameStatus";
import type { Bracket, BracketField, BracketNode } from "../schemas/bracket";
import type { Game } from "../schemas/games";
import { findNextMatchupNumber } from "./nextMatchup";
import { LAST_MATCHUP_NUMBER, WIRING, type Matchup } from "./formats";

interface MatchupResult {
  winner: string;
  loser: string;
  date: string;
}
type ResultsByNumber = Map<number, MatchupResult | undefined>;

function getResult(game: Game | undefined): MatchupResult | undefined {
  if (game?.status !== "final") return undefined;
  const { homeId, awayId, date } = game;
  const homeWon = getWinningSide(game) === "home";
  return homeWon
    ? { winner: homeId, loser: awayId, date }
    : { winner: awayId, loser: homeId, date };
}

function canDecideMatchup(game: Game): boolean {
  const isTie = game.status === "final" && game.homeRuns === game.awayRuns;
  return game.status !== "cancelled" && !isTie;
}

/** Postponed games sort last, so that a replacement listed under a new id attaches instead. */
function compareByPlayingOrder(first: Game, second: Game): number {
  return (
    Number(first.status === "postponed") - Number(second.status === "postponed") ||
    first.date.localeCompare(second.date) ||
    first.gameNumber - second.gameNumber
  );
}

function getNecessity(matchup: Matchup, results: ResultsByNumber): BracketNode["necessity"] {
  if (!matchup.skippedIfOneTeamWins) return "required";
  const [first, second] = matchup.skippedIfOneTeamWins.map((number) => results.get(number));
  if (!first || !second) return "if_necessary";
  return first.winner === second.winner ? "not_needed" : "required";
}

/** Each team of `matchup`, with the first date on which it can play the game. */
function listEntrants(matchup: Matchup, field: BracketField, results: ResultsByNumber) {
  const opener = field.openers[matchup.number - 1];
  if (opener)
    return [opener.awayId, opener.homeId].map((teamId) => ({ teamId, fromDate: opener.date }));
  return matchup.sources.map(({ outcome, matchupNumber }) => {
    const result = results.get(matchupNumber);
    return result ? { teamId: result[outcome], fromDate: result.date } : null;
  });
}

/** Derives the whole bracket from its openers and the season's games, in any order. */
export function resolveBracket(
  field: BracketField,
  games: Game[],
): Pick<Bracket, "nodes" | "championId"> {
  const wiring = WIRING[field.sport];
  const results: ResultsByNumber = new Map();
  let unattachedGames = games.filter(canDecideMatchup).sort(compareByPlayingOrder);

  const resolvedMatchups = wiring.map((matchup) => {
    const necessity = getNecessity(matchup, results);
    const entrants = listEntrants(matchup, field, results);
    if (matchup.skippedIfOneTeamWins && necessity === "not_needed") {
      // The result of the game before it stands.
      results.set(matchup.number, results.get(matchup.skippedIfOneTeamWins[1]));
      return { matchup, necessity, entrants };
    }
    const game = unattachedGames.find(({ homeId, awayId, date }) =>
      entrants.every(
        (entrant) =>
          entrant && [homeId, awayId].includes(entrant.teamId) && date >= entrant.fromDate,
      ),
    );
    unattachedGames = unattachedGames.filter((candidate) => candidate !== game);
    results.set(matchup.number, necessity === "required" ? getResult(game) : undefined);
    return { matchup, necessity, entrants, game };
  });

  const skippedNumbers = resolvedMatchups
    .filter(({ necessity }) => necessity === "not_needed")
    .map(({ matchup }) => matchup.number);
  const buildNodeId = (number: number) => `${field.sport}-${field.season}-g${number}`;

  const nodes = resolvedMatchups.map(({ matchup, necessity, entrants, game }): BracketNode => {
    const nextWinNumber = findNextMatchupNumber(wiring, matchup, "winner", skippedNumbers);
    const nextLoseNumber = findNextMatchupNumber(wiring, matchup, "loser", skippedNumbers);
    return {
      id: buildNodeId(matchup.number),
      round: matchup.round,
      path: matchup.path,
      slot: matchup.number,
      gameId: game?.id ?? null,
      nextWinNodeId: nextWinNumber ? buildNodeId(nextWinNumber) : null,
      nextLoseNodeId: nextLoseNumber ? buildNodeId(nextLoseNumber) : null,
      necessity,
      teamIds: entrants.map((entrant) => entrant?.teamId ?? null),
      openerDate: field.openers[matchup.number - 1]?.date ?? null,
      game: game ?? null,
    };
  });
  return { nodes, championId: results.get(LAST_MATCHUP_NUMBER)?.winner ?? null };
}
