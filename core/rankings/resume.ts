import { addDays } from "../format/dates";
import { hasPlayed } from "../format/teamRecord";
import { isCountedFinal } from "../games/results";
import type { Sport } from "../games/sports";
import type { Game } from "../schemas/games";
import type { Resume, RpiTeam } from "../schemas/rpi";
import { getQuadrant } from "./quadrants";
import { calculateRpi } from "./rpi";
import { appendFinal, type RpiSeason } from "./rpiSeason";
import { getOpponentId, getSite } from "./sites";

interface ResumeInput {
  sport: Sport;
  season: RpiSeason;
  table: RpiTeam[];
  teamId: string;
  /** The team's games, in playing order. */
  schedule: Game[];
}

function projectRank({ sport, season, teamId }: ResumeInput, game: Game, winnerId: string): number {
  const homeRuns = Number(winnerId === game.homeId);
  const final = { ...game, homeRuns, awayRuns: 1 - homeRuns };
  const ratings = calculateRpi(sport, appendFinal(season, final));
  return ratings.find((rating) => rating.teamId === teamId)?.rank ?? ratings.length;
}

/** A game that is still unplayed when the league is two days further on has lost its result. */
function isUpcoming(game: Game, season: RpiSeason): boolean {
  const isUnplayed = game.status === "scheduled" || game.status === "live";
  if (!isUnplayed || game.stage === "exhibition") return false;
  return addDays(game.date, 1) >= (season.days.at(-1)?.date ?? "");
}

export function buildResume(input: ResumeInput): Pick<Resume, "rating" | "games" | "projection"> {
  const { sport, season, table, teamId, schedule } = input;
  const rating = table.find((row) => row.teamId === teamId);
  if (!rating || !hasPlayed(rating.record)) return { rating: null, games: [], projection: null };

  const ranks = new Map(table.map((row) => [row.teamId, row.rank]));
  const matchups = schedule.flatMap((game) => {
    const opponentId = getOpponentId(game, teamId);
    const opponentRank = ranks.get(opponentId);
    if (opponentRank === undefined) return [];
    const site = getSite(game, teamId);
    return {
      game,
      opponentId,
      opponentRank,
      site,
      quadrant: getQuadrant(sport, site, opponentRank),
    };
  });

  const games = matchups.flatMap(({ game, ...matchup }) => {
    if (!isCountedFinal(game)) return [];
    const { id: gameId, date, homeId, homeRuns, awayRuns } = game;
    const [teamRuns, opponentRuns] =
      homeId === teamId ? [homeRuns, awayRuns] : [awayRuns, homeRuns];
    return { ...matchup, gameId, date, teamRuns, opponentRuns };
  });

  const nextMatchup = matchups.find(({ game }) => isUpcoming(game, season));
  if (!nextMatchup) return { rating, games, projection: null };
  const rankIfWin = projectRank(input, nextMatchup.game, teamId);
  const rankIfLoss = projectRank(input, nextMatchup.game, nextMatchup.opponentId);
  return { rating, games, projection: { ...nextMatchup, rankIfWin, rankIfLoss } };
}
