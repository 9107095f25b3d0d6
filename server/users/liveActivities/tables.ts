import type { JSONColumnType, Selectable } from "kysely";

import type { ActivityAppearance } from "@chalkline/core/schemas/liveActivities";

import type { Schema } from "../../platform/database/schema";

declare module "../../platform/database/schema" {
  interface Schema {
    /** Rows name no user, since guests pin games too. */
    liveActivities: {
      token: string;
      gameId: string;
      appearance: JSONColumnType<ActivityAppearance>;
      /** The game's `updatedAt` in the last push that APNs accepted. */
      sentUpdatedAt: string | null;
      /** Both teams' runs in that push, or at registration. */
      sentRunCount: number;
      createdAt: string;
    };
  }
}

export type LiveActivityRow = Selectable<Schema["liveActivities"]>;
