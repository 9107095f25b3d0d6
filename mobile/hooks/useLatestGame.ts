import type { Game } from "@chalkline/core/schemas/games";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/useStore";
import { selectLatestGame } from "@/slices/latestGames";

/** `game`, or a newer copy of it that another screen has loaded. */
export function useLatestGame(game: Game): Game {
  return useAppSelector((state) => selectLatestGame(state, game));
}

/** The newest copy of each of `games`. The array keeps its identity while they keep theirs. */
export function useLatestGames(games: readonly Game[]): Game[] {
  return useAppSelector(
    (state) => games.map((game) => selectLatestGame(state, game)),
    shallowEqual,
  );
}
