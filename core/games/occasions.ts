import { formatOrdinal } from "../format/innings";
import { findLastPlay } from "../plays/groupPlays";
import type { GameDetail } from "../schemas/gameDetail";
import type { Game, Side } from "../schemas/games";
import { sumTeamStats } from "../stats/boxScore";
import { findClinchedPrize } from "../tournaments/describeStakes";
import { findGameFlag } from "./gameFlags";
import { getWinningSide } from "./gameStatus";

/** Fewer at-bats are an incomplete box score, even of a five-inning game. */
const MIN_NO_HITTER_AT_BATS = 12;

export interface Occasion {
  kind: "title" | "no_hitter" | "walk_off" | "upset";
  headline: string;
  detail: string;
}

interface Win extends Pick<GameDetail, "game" | "box" | "plays" | "isBoxPartial"> {
  winner: Side;
  loser: Side;
  names: Record<Side, string>;
}

function findTitle({ game, winner, names }: Win): Occasion | null {
  const prize = findClinchedPrize(game);
  if (prize === "national_title") {
    const detail = `${names[winner]} wins the ${game.season} ${game.sport} title`;
    return { kind: "title", headline: "National champions", detail };
  }
  if (prize !== "conference_title") return null;
  const detail = `${names[winner]} wins the ${game.season} ${game.stakes?.event}`;
  return { kind: "title", headline: "Conference champions", detail };
}

function isHitless({ game: { lineScore }, box, isBoxPartial, winner, loser }: Win): boolean {
  const sumBatting = (side: Side) =>
    sumTeamStats(
      box.flatMap((line) => (line.type === "bat" && line.side === side ? line.stats : [])),
    );
  const { AB = 0, H } = sumBatting(loser);
  // A source that does not count hits reports 0 for both sides.
  const winnerHitCount = lineScore?.[winner].hits ?? sumBatting(winner).H;
  if (H || !winnerHitCount) return false;
  const hitCount = lineScore?.[loser].hits ?? null;
  return hitCount === null
    ? H === 0 && AB >= MIN_NO_HITTER_AT_BATS && !isBoxPartial
    : hitCount === 0;
}

function findNoHitter(win: Win): Occasion | null {
  if (!isHitless(win)) return null;
  const { box, winner, loser, names } = win;
  const pitchers = box.filter(({ type, side }) => type === "pitch" && side === winner);
  const subject = (pitchers.length === 1 && pitchers[0]?.name) || names[winner];
  return {
    kind: "no_hitter",
    headline: pitchers.length > 1 ? "Combined no-hitter" : "No-hitter",
    detail: `${subject} holds ${names[loser]} without a hit`,
  };
}

const getHomeLead = ({ homeRuns, awayRuns }: Game) => (homeRuns ?? 0) - (awayRuns ?? 0);

/** The inning in which the home side went ahead to end the game, by its last play or its line score. */
function findWalkOffInning({ game, plays }: Win): number | null {
  const lastPlay = findLastPlay(plays);
  const isWinningPlay =
    lastPlay?.half === "bottom" &&
    lastPlay.inning >= (game.inning ?? game.scheduledInnings) &&
    lastPlay.homeRuns === game.homeRuns &&
    lastPlay.runsScored >= getHomeLead(game);
  if (isWinningPlay) return lastPlay.inning;

  // A shortened game can be called after an inning in which the home side went ahead.
  const inningCount = Math.max(game.lineScore?.away.innings.length ?? 0, game.scheduledInnings);
  return (game.lineScore?.home.innings[inningCount - 1] ?? 0) >= getHomeLead(game)
    ? inningCount
    : null;
}

function findWalkOff(win: Win): Occasion | null {
  const inning = win.winner === "home" ? findWalkOffInning(win) : null;
  if (inning === null) return null;
  const detail = `${win.names.home} wins it in the bottom of the ${formatOrdinal(inning)}`;
  return { kind: "walk_off", headline: "Walk-off", detail };
}

function findUpset({ game, winner, loser, names }: Win): Occasion | null {
  const { pregame } = game;
  if (!pregame || findGameFlag(game) !== "upset") return null;
  const loserRank = pregame[`${loser}Rank`];
  const homePercent = Math.round(pregame.homeWinProbability * 100);
  const detail =
    loserRank === null
      ? `${names[winner]}’s chance was ${winner === "home" ? homePercent : 100 - homePercent}% at the first pitch`
      : `${names[winner]} takes down No. ${loserRank} ${names[loser]}`;
  return { kind: "upset", headline: "Upset", detail };
}

/** What makes a final special, the greatest first. */
export function listOccasions(detail: GameDetail, names: Record<Side, string>): Occasion[] {
  const winner = getWinningSide(detail.game);
  if (!winner) return [];
  const win: Win = { ...detail, winner, loser: winner === "home" ? "away" : "home", names };
  return [findTitle, findNoHitter, findWalkOff, findUpset].flatMap((find) => find(win) ?? []);
}
