import type { GameDetail } from "../schemas/gameDetail";
import type { Game } from "../schemas/games";

/** Combines a cached `detail` with `game`, which another response may have brought further. */
export function applyLatestGame(detail: GameDetail, game: Game): GameDetail {
  const cached = detail.game;
  const isSameStatus = cached.status === game.status;
  const isSameHalfInning =
    isSameStatus && cached.inning === game.inning && cached.half === game.half;
  const hasSinceEnded = game.status === "final" && !isSameStatus;
  return {
    ...detail,
    game: { ...cached, ...game, ...(hasSinceEnded && { lineScore: null }) },
    live: isSameHalfInning ? detail.live : null,
    isBoxPartial: detail.isBoxPartial || hasSinceEnded,
  };
}
