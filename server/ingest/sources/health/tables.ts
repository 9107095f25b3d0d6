import type { Generated } from "kysely";

import type { ReadKind } from "@chalkline/core/feeds/readKinds";
import type { Sport } from "@chalkline/core/games/sports";

import type { SourceKind } from "../../games/gameChange";

/** The reads that fail or succeed together. */
export interface ReadGroup {
  kind: ReadKind;
  sport: Sport;
}

declare module "../../../platform/database/schema" {
  interface Schema {
    sourceHealth: {
      kind: SourceKind;
      name: string;
      lastSuccessAt: string | null;
      lastErrorAt: string | null;
      lastError: string | null;
      /** The first error since the last success. */
      failingSince: string | null;
      errorCount: Generated<number>;
    };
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
