import { precompressJson, type PrecompressedJson } from "../../platform/cache/precompressedJson";
import type { Database } from "../../platform/database/schema";
import { loadGameDetail } from "./gameDetail";

/** Resolves to the body of `GET /games/:id`, or to `null` if no game has `gameId`. */
export type GameEncoder = (gameId: string, database: Database) => Promise<PrecompressedJson | null>;

export const encodeGame: GameEncoder = async (gameId, database) => {
  const detail = await loadGameDetail(database, gameId);
  return detail && precompressJson(detail);
};

declare module "../../platform/context" {
  interface ServerDependencies {
    /** A worker thread needs the built server. Run from source, games are encoded on the main thread. */
    encodeGame: GameEncoder;
  }
}
