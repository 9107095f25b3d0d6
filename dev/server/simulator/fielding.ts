import { getCurrentPitcher, getDefense, type GameState } from "./gameState";

/** Returns the fielding statistics of the defender at `position`. */
export function getFieldingStats(game: GameState, position: string) {
  const fielder = getDefense(game).lineup.find(({ player }) => player.position === position);
  return (fielder ?? getCurrentPitcher(game)).fielding;
}

export function recordOut(game: GameState, putoutPosition: string, assistPosition?: string): void {
  game.outs += 1;
  getCurrentPitcher(game).stats.outs += 1;
  getFieldingStats(game, putoutPosition).PO += 1;
  if (assistPosition) getFieldingStats(game, assistPosition).A += 1;
}
