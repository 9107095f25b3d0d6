import type { Generated } from "kysely";

import type { SourceKind } from "../../games/gameChange";

declare module "../../../platform/database/schema" {
  interface Schema {
    feedKeys: {
      id: Generated<number>;
      name: string;
      keyHash: string;
      teamId: string | null;
      createdAt: string;
      revokedAt: string | null;
    };
    sourceHealth: {
      kind: SourceKind;
      name: string;
      lastSuccessAt: string | null;
      lastErrorAt: string | null;
      lastError: string | null;
      errorCount: Generated<number>;
    };
  }
}
