import type { Game } from "@chalkline/core/schemas/games";

import { useAppSelector } from "@/hooks/useStore";
import { selectLatestGame } from "@/slices/games";

/** `game`, or a newer copy of it that another screen has loaded. */
export function useLatestGame(game: Game): Game {
  return useAppSelector((state) => selectLatestGame(state, game));
}
