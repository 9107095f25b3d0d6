import type { Generated, Selectable } from "kysely";

import type { Schema } from "../../platform/database/schema";

declare module "../../platform/database/schema" {
  interface Schema {
    recaps: {
      gameId: string;
      title: string;
      body: string;
      /** Identifies the score, box score and plays last seen, so that a correction is detected. */
      gameDataHash: string;
      /** The generated paragraph on the next games, as last seen. */
      upNext: string | null;
      /** Rises with every change. An edit must name the version that it started from. */
      version: Generated<number>;
      publishedAt: string;
      /** Marks the recap as edited. It outlives `editedBy`, which account deletion clears. */
      editedAt: string | null;
      editedBy: string | null;
      /** Whether the game or a next game changed after the last edit. */
      needsReview: Generated<boolean>;
    };
  }
}

export type RecapRow = Selectable<Schema["recaps"]>;
