import { getWinningSide } from "../games/gameStatus";
import { findLoserId } from "../games/results";
import type { Sport } from "../games/sports";
import type { Game, Side } from "../schemas/games";
import type { Prize, Sides, Stakes } from "../schemas/stakes";
import { NECESSITY_LABELS, WORLD_SERIES_CITIES } from "./names";

type StakesGame = Pick<Game, "sport" | "status" | "homeId" | "awayId" | "homeRuns" | "awayRuns"> & {
  stakes: Stakes | null;
};
type GetTeamName = (teamId: string) => string;

export interface StakesDescription {
  /** "Athens Regional" */
  event: string;
  /** "Elimination game" before the final, and a clause such as "LSU advances to Omaha" after it. */
  detail: string | null;
  /** `event` and `detail` as one line. */
  text: string;
  /** The title that this final decided. */
  title: "national" | "conference" | null;
}

const TITLES: Partial<Record<Prize, StakesDescription["title"]>> = {
  national_title: "national",
  conference_title: "conference",
};

function includesSide(sides: Sides | undefined, side: Side): boolean {
  return sides === side || sides === "both";
}

function describePrize(prize: Prize, sport: Sport): string {
  return {
    conference_title: "takes the conference title",
    super_regional: "advances to the super regionals",
    world_series: `advances to ${WORLD_SERIES_CITIES[sport]}`,
    finals: "advances to the finals",
    national_title: "takes the national title",
  }[prize];
}

function describeUndecided(game: StakesGame, stakes: Stakes, getTeamName: GetTeamName) {
  const { necessity, prize, clinching, facingElimination, opponentId } = stakes;
  if (necessity) return NECESSITY_LABELS[necessity];
  if (game.status === "cancelled") return null;
  if (prize && clinching) {
    const predicate = describePrize(prize, game.sport);
    if (clinching === "both") return `Winner ${predicate}`;
    return `${getTeamName(game[`${clinching}Id`])} ${predicate} with a win`;
  }
  if (facingElimination) return "Elimination game";
  return opponentId ? `Winner plays ${getTeamName(opponentId)}` : null;
}

/** What the winner of a final has earned, or `null` if the game clinched nothing. */
export function findClinchedPrize(game: StakesGame): Prize | null {
  const winningSide = getWinningSide(game);
  if (!winningSide || !includesSide(game.stakes?.clinching, winningSide)) return null;
  return game.stakes?.prize ?? null;
}

/** The team whose season a final ended. */
export function findEliminatedId(game: StakesGame): string | null {
  const loserId = findLoserId(game);
  const losingSide = loserId === game.homeId ? "home" : "away";
  return includesSide(game.stakes?.facingElimination, losingSide) ? loserId : null;
}

function describeDecided(game: StakesGame, stakes: Stakes, getTeamName: GetTeamName) {
  const winningSide = getWinningSide(game);
  if (!winningSide) return null;
  const winnerName = getTeamName(game[`${winningSide}Id`]);
  const prize = findClinchedPrize(game);
  if (prize) return `${winnerName} ${describePrize(prize, game.sport)}`;
  const eliminatedId = findEliminatedId(game);
  if (eliminatedId) return `${getTeamName(eliminatedId)} is eliminated`;
  if (stakes.facingElimination) return `${winnerName} forces a deciding game`;
  if (!stakes.opponentId) return null;
  return `${winnerName} advances to face ${getTeamName(stakes.opponentId)}`;
}

/**
 * Words a game's stakes, or returns `null` outside a tournament. `getTeamName` is called with the
 * game's two teams and with `stakes.opponentId`.
 */
export function describeStakes(
  game: StakesGame,
  getTeamName: GetTeamName,
): StakesDescription | null {
  const { stakes } = game;
  if (!stakes) return null;
  const describeDetail = game.status === "final" ? describeDecided : describeUndecided;
  const detail = describeDetail(game, stakes, getTeamName);
  const prize = findClinchedPrize(game);
  return {
    event: stakes.event,
    detail,
    text: detail ? `${stakes.event} · ${detail}` : stakes.event,
    title: (prize && TITLES[prize]) ?? null,
  };
}
