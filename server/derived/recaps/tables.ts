import type { Generated } from "kysely";

declare module "../../platform/database/schema" {
  interface Schema {
    recaps: {
      gameId: string;
      title: string;
      body: string;
      /** Identifies the score, box score and plays last seen, so that a correction is detected. */
      gameDataHash: string;
      /** Rises with every change. An edit must name the version that it started from. */
      version: Generated<number>;
      publishedAt: string;
      /** Marks the recap as edited. It outlives `editedBy`, which account deletion clears. */
      editedAt: string | null;
      editedBy: string | null;
      /** Whether the game was corrected after the last edit. */
      needsReview: Generated<boolean>;
    };
  }
}
