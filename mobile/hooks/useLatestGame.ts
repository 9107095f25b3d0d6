import type { Game } from "@chalkline/core/schemas/games";

import { useAppSelector } from "@/hooks/useStore";
import { isNewerGame, selectLatestGames } from "@/slices/games";

/** `game`, or a newer copy of it that another screen has loaded. */
export function useLatestGame(game: Game): Game {
  return useAppSelector((state) => {
    const latestGame = selectLatestGames(state).get(game.id);
    return latestGame && isNewerGame(latestGame, game) ? latestGame : game;
  });
}
