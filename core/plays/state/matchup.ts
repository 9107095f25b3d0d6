import { isInningBreak } from "../../games/gameStatus";
import type { Half } from "../../schemas/games";
import { getBattingSide, getFieldingSide } from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import type { LiveState, Matchup, Player, ReportedGame } from "../types";
import { listNextBatters, type BattingOrder, type BattingOrders } from "./battingOrder";

/** Where no source states the half inning, the side that the batter or the pitcher is on tells it. */
function inferHalf({ batter, pitcher }: ReportedGame, players: GamePlayers): Half {
  const isHomeBatting =
    (batter && players.home.hasName(batter)) || (pitcher && players.away.hasName(pitcher));
  return isHomeBatting ? "bottom" : "top";
}

function listBattersAfter({ slots }: BattingOrder, batter: Player | null): Player[] | undefined {
  const currentIndex = batter ? slots.indexOf(batter) : -1;
  return currentIndex === -1 ? undefined : listNextBatters({ slots, currentIndex });
}

export function findMatchup(
  game: ReportedGame,
  state: LiveState | null,
  players: GamePlayers,
  orders: BattingOrders,
): Matchup | null {
  if (game.status !== "live") return null;
  const half = game.half ?? state?.half ?? inferHalf(game, players);
  const nextHalfState = state && state.half !== half ? state : null;
  if (nextHalfState || isInningBreak(game)) {
    const dueUp = nextHalfState?.batter ? [nextHalfState.batter, ...nextHalfState.dueUp] : [];
    return { isInningBreak: true, batter: null, pitcher: null, dueUp };
  }

  const offense = getBattingSide(half);
  const batter = game.batter
    ? players[offense].resolveName(game.batter, "bat")
    : (state?.batter ?? null);
  const pitcher = game.pitcher
    ? players[getFieldingSide(half)].resolveName(game.pitcher, "pitch")
    : (state?.pitcher ?? null);
  const dueUp = listBattersAfter(orders[offense], batter) ?? state?.dueUp ?? [];
  return { isInningBreak: false, batter, pitcher, dueUp };
}
