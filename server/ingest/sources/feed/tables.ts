import type { Generated } from "kysely";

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
  }
}
