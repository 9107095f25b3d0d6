import type {
  GameFields,
  GameSource,
  Matchup,
  ResolvedUpdate,
} from "@chalkline/core/games/updates/trackedGame";

const ADMIN_SOURCE: GameSource = { name: "admin", kind: "correction" };

type GameSummary = Matchup & Pick<GameFields, "sport" | "status"> & { id?: string };

/** Builds an admin's update with only the required fields. With `game.id`, it addresses that game. */
export function buildAdminUpdate(game: GameSummary, now: Date): ResolvedUpdate {
  const { id: gameId, sport, date, homeId, awayId, status } = game;
  const updatedAt = now.toISOString();
  return { source: ADMIN_SOURCE, gameId, sport, date, homeId, awayId, status, updatedAt };
}
