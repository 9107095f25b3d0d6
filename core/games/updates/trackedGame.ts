import type { GameCorrection, GameUpdate, Scoresheet } from "../../schemas/feed";
import type { Game, GameStatus, LineScore, Stage } from "../../schemas/games";

export type SourceKind = "pushed" | "pulled" | "import" | "correction";

export interface GameSource {
  name: string;
  kind: SourceKind;
  /** Restricts the source to this team's games. */
  teamId?: string | null;
  /** The id of the feed key that sent the update. */
  keyId?: number;
  /** Whether an admin sends each update by hand. Such an update is never outdated. */
  isManual?: boolean;
}

/** A game's labels as a source or an admin stated them. `null` is unreported. */
export interface ReportedLabels {
  stage: Stage | null;
  neutral: boolean | null;
  conferenceGame: boolean | null;
  postseason: boolean | null;
}

/** The labels that an admin can override, and set back to automatic. */
export const LABEL_NAMES = ["stage", "neutral", "conferenceGame"] as const;
export type LabelName = (typeof LABEL_NAMES)[number];

/** The fields that sources decide, and that are stored under the same names. */
export interface SourceColumns extends Pick<
  Game,
  | "sport"
  | "season"
  | "date"
  | "startTime"
  | "gameNumber"
  | "homeId"
  | "awayId"
  | "status"
  | "statusNote"
  | "homeRuns"
  | "awayRuns"
  | "inning"
  | "half"
  | "balls"
  | "strikes"
  | "outs"
  | "bases"
  | "scheduledInnings"
  | "network"
> {
  sourceOrder: number | null;
  venue: string | null;
  batter: string | null;
  pitcher: string | null;
  pitchSequence: string | null;
  lineScore: LineScore | null;
}

/** The fields of a game that sources decide. */
export type GameFields = SourceColumns & ReportedLabels;

/** Hashes of an update as its source sent it, by which a repeated part is recognized. */
export interface UpdateDigests {
  /** Covers everything but `updatedAt`. */
  content: string;
  /** Covers the players of the box score and the roster, without their figures. */
  lineup: string;
  box: string;
  plays: string;
}

/** An update whose team names have been resolved to ids. */
export type ResolvedUpdate = Omit<GameUpdate, "home" | "away"> & {
  source: GameSource;
  homeId: string;
  awayId: string;
  /** Addresses a stored game directly, as a correction does. */
  gameId?: string;
  /** Both teams' names as the source wrote them. */
  teamNames?: string[];
  /** Absent from an admin's update, which has no details. */
  digests?: UpdateDigests;
};

export type Matchup = Pick<GameFields, "date" | "homeId" | "awayId">;

/** What the matching and precedence rules remember about a game. Clients never see it. */
export interface FeedState {
  /** The `updatedAt` of the newest pushed and pulled updates. */
  pushedUpdatedAt?: string;
  pulledUpdatedAt?: string;
  /** How far `pushedUpdatedAt` was ahead of the server's clock when it arrived. */
  pushLeadMs?: number;
  /** The server's time when a pushed update last differed from its sender's previous one. */
  pushReceivedAt?: string;
  /** The content digest of each pushed source's last update, by source name. */
  pushDigests?: Record<string, string>;
  /** The key of the last source whose update was applied, corrections aside. */
  lastSourceKey?: string;
  /** That source's `keyId`, if it has one. */
  lastKeyId?: number;
  /** The feed keys that have reported the game, and whether nothing else has. */
  keyIds?: number[];
  hasOnlyKeys?: true;
  scoresheet?: Scoresheet;
  /** The `teamNames` of the update that created the game, by which a team mapping is undone. */
  teamNames?: string[];
  /** What the sources report for the labels that an admin overrides. */
  sourceLabels?: Partial<ReportedLabels>;
  pushedStatus?: GameStatus;
  /** The server's time when the game last stopped being live. */
  liveEndedAt?: string;
  /** The game's status when a box score or plays were last pushed or imported. */
  detailStatus?: GameStatus;
  /** The game's status when any source last sent a box score, and a line score. */
  boxStatus?: GameStatus;
  lineScoreStatus?: GameStatus;
  hasPushedBox?: boolean;
  /** The home and away runs of the last import that stated a score. */
  importedRuns?: [number, number];
  /** Hashes of the last list of players, box score and plays that a source sent. */
  lineupDigest?: string;
  boxDigest?: string;
  playsDigest?: string;
  /** The game number that a source stated, as opposed to one derived from start times. */
  reportedGameNumber?: number;
  localStartTime?: string;
  /** Duplicate source ids that have repeated the final. Their later finals are corrections. */
  confirmedDuplicateIds?: string[];
  /** Where other sources may still list a game that is now on another date. */
  movedFrom?: {
    date: string;
    gameNumber: number;
    wasLive: boolean;
    /** The source that moved the game before it began. Absent if it was live, or an admin did. */
    rescheduledBy?: string;
  };
}

/** One of a source's ids for a game. */
export interface SourceLink {
  sourceKey: string;
  sourceId: string;
  season: number;
  /** Whether the source already listed the game under another id. */
  isDuplicate: boolean;
}

/** A game as the update rules see it. */
export interface TrackedGame {
  fields: GameFields;
  state: FeedState;
  /** The fields that an admin has set, which no source can change. */
  overrides: GameCorrection | null;
  sourceLinks: SourceLink[];
}
