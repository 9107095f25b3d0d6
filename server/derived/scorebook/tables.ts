import type { Generated, JSONColumnType } from "kysely";

import type { BattingStats, Decision } from "@chalkline/core/schemas/stats";

import type { BoxLineRow } from "../../ingest/games/tables";

interface LineColumns extends Pick<
  BoxLineRow,
  "gameId" | "playerId" | "type" | "side" | "starter"
> {
  stats: JSONColumnType<BoxLineRow["stats"]>;
  /** A batter's line with runners in scoring position. Null where the plays do not give it. */
  rispStats: JSONColumnType<BattingStats | null>;
}

declare module "../../platform/database/schema" {
  interface Schema {
    /** `stats` holds only the figures that were counted from the plays. */
    countedLines: LineColumns;
    /** A view: the reported lines, completed by `countedLines` and `gameDecisions`. */
    settledLines: LineColumns & { decision: Decision | null };
    /** Reported or counted. `playerId` is null for a name that is tied to no player. */
    gameDecisions: { gameId: string; decision: Decision; playerId: string | null; name: string };
    scorebookJobs: { id: Generated<number>; gameId: string };
    /** The games whose plays name someone who is on neither roster. */
    unmatchedScorebooks: { gameId: string };
    /** The finals whose box score stops before the game did. */
    partialBoxes: { gameId: string };
    /** The finals whose score changed after they went final. */
    scoreCorrections: { gameId: string; correctedAt: string };
  }
}
