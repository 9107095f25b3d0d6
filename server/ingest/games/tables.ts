import type { Generated, JSONColumnType, Selectable } from "kysely";

import type { StoredPlay } from "@chalkline/core/games/updates/mergeDetails";
import type { FeedState } from "@chalkline/core/games/updates/trackedGame";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { GameDetail, Side } from "@chalkline/core/schemas/games";
import type {
  BattingStats,
  Decision,
  FieldingStats,
  PitchingStats,
} from "@chalkline/core/schemas/stats";
import type { Sport } from "@chalkline/core/games/sports";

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
  playerSourceIds: { source: string; sport: Sport; sourceId: string; playerId: string };
  /** The roster entries of players who were merged into `playerId`, which sources still send. */
  playerAliases: {
    playerId: string;
    season: number;
    teamId: string;
    nameKey: string;
    number: string | null;
  };
  gameSourceIds: {
    source: string;
    sport: Sport;
    season: number;
    sourceId: string;
    gameId: string;
    isDuplicate: boolean;
  };
  gameFeedStates: { gameId: string; state: JSONColumnType<FeedState> };
  /** The fields that an admin holds against the feeds. */
  gameCorrections: {
    gameId: string;
    fields: JSONColumnType<GameCorrection>;
    correctedBy: string | null;
    correctedAt: string;
  };
}

export type GameRow = Selectable<GamesTables["games"]>;
export type BoxLineRow = Selectable<GamesTables["boxLines"]>;
