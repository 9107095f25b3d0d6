import type { Generated, JSONColumnType, Selectable } from "kysely";

import type { StoredPlay } from "@chalkline/core/games/updates/mergeDetails";
import type {
  FeedState,
  ReportedLabels,
  SourceColumns,
  SourceLink,
  TrackedGame,
} from "@chalkline/core/games/updates/trackedGame";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type {
  BattingStats,
  Decision,
  FieldingStats,
  PitchingStats,
} from "@chalkline/core/schemas/stats";
import type { Sport } from "@chalkline/core/games/sports";

import type { Schema } from "../../platform/database/schema";
import type { GameMerge } from "./events";
import type { GameArchive } from "./gameArchives";

/** The columns of `games` that the game writer knows. Derived features write the others. */
export interface GameRow
  extends SourceColumns, Pick<Game, "id" | "bracketNodeId" | "updatedAt" | keyof ReportedLabels> {
  /** Where these are null, the scorebook fills `outs` and `bases` from the plays. */
  reportedOuts: Game["outs"];
  reportedBases: Game["bases"];
  reportedStage: ReportedLabels["stage"];
  reportedNeutral: boolean | null;
  reportedConferenceGame: boolean | null;
  reportedPostseason: boolean | null;
  finalizedAt: string | null;
}

/**
 * A game as it stood before a feed key last took it over from another source. It is stored as JSON,
 * so a migration that renames or drops one of these fields must rewrite it too.
 */
export interface GameBaseline extends Pick<TrackedGame, "fields" | "state"> {
  boxLines: BoxLineRow[];
  plays: StoredPlay[];
}

declare module "../../platform/database/schema" {
  interface Schema {
    games: Omit<Game & GameRow, "id"> & { id: Generated<string> };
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
    gameSourceIds: {
      source: string;
      sport: Sport;
      season: number;
      sourceId: string;
      gameId: string;
      isDuplicate: boolean;
    };
    gameFeedStates: { gameId: string; state: JSONColumnType<FeedState> };
    /** The fields that an admin overrides. */
    gameCorrections: {
      gameId: string;
      fields: JSONColumnType<GameCorrection>;
      correctedAt: string;
    };
    /** `homeId` and `awayId` follow team mappings. The JSON columns stay as they were voided. */
    voidedGames: Pick<Game, "id" | "sport" | "date" | "homeId" | "awayId"> & {
      sourceIds: string[];
      state: JSONColumnType<FeedState>;
      sourceLinks: JSONColumnType<SourceLink[]>;
      game: JSONColumnType<GameArchive["game"]>;
      rows: JSONColumnType<GameArchive["rows"]>;
      voidedAt: string;
    };
    mergedGames: GameMerge;
    gameBaselines: { gameId: string; keyId: number; baseline: JSONColumnType<GameBaseline> };
    /** The opponents that teams' feed keys have created. */
    feedKeyTeams: { teamId: string; keyId: number; createdAt: string };
  }
}

export type BoxLineRow = Selectable<Schema["boxLines"]>;
