import type { Generated } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";

/** What the national feed reads. "scores" is today's and yesterday's scoreboard, "schedule" any other. */
export type ReadKind = "scores" | "schedule" | "details" | "poll" | "records" | "logos";

/** The reads that fail or succeed together. */
export interface ReadGroup {
  kind: ReadKind;
  sport: Sport;
}

declare module "../../../platform/database/schema" {
  interface Schema {
    readHealth: ReadGroup & {
      lastSuccessAt: string | null;
      lastErrorAt: string | null;
      lastError: string | null;
      /** The first failure since the last success, and the number of failures from then on. */
      failingSince: string | null;
      failureCount: Generated<number>;
    };
  }
}
