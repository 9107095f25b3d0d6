import type { Generated, JSONColumnType, Selectable } from "kysely";

import type { GameDetail, Play, Side } from "@chalkline/core/schemas/games";
import type {
  BattingStats,
  Decision,
  FieldingStats,
  PitchingStats,
} from "@chalkline/core/schemas/stats";

export type StoredPlay = Omit<Play, "id" | "gameId">;

export interface GamesTables {
  /** `nameKey` is `buildSearchKey(name)`. */
  players: { id: Generated<string>; name: string; nameKey: string };
  rosterEntries: {
    playerId: string;
    season: number;
    teamId: string;
    number: string | null;
    position: string | null;
    classYear: string | null;
  };
  games: Omit<GameDetail["game"], "id"> & { id: Generated<string>; finalizedAt: string | null };
  gamePlays: { gameId: string; plays: JSONColumnType<StoredPlay[]> };
  boxLines: {
    gameId: string;
    playerId: string;
    type: "bat" | "pitch" | "field";
    side: Side;
    lineIndex: number;
    number: string | null;
    position: string | null;
    starter: boolean | null;
    decision: Decision | null;
    stats: JSONColumnType<BattingStats & PitchingStats & FieldingStats>;
  };
}

export type GameRow = Selectable<GamesTables["games"]>;
