import type { Generated, JSONColumnType, Selectable } from "kysely";

import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import type { Schema } from "../../../platform/database/schema";

/** What a scoreboard says about one game. */
export type ScoreboardUpdate = Omit<GameSnapshot, "updatedAt">;

declare module "../../../platform/database/schema" {
  interface Schema {
    pullerLease: { isSingleton: Generated<boolean>; holderId: string; expiresAt: string };
    pulledGames: {
      sourceId: string;
      gameId: string;
      scoreboardUpdate: JSONColumnType<ScoreboardUpdate>;
      /** While false, `scoreboardUpdate` is sent again at each read of its scoreboard. */
      isApplied: boolean;
      /** When the game last changed at the source, as far as we can tell. */
      changedAt: string;
      /** `null` when the details are not to be read again. */
      detailsDueAt: string | null;
      detailsReadAt: string | null;
      failureCount: Generated<number>;
      watchedUntil: string | null;
    };
    pulledTeams: { teamId: string; sourceSlug: string };
    logos: { sourceSlug: string; png: Buffer; smallPng: Buffer };
  }
}

export type PulledGameRow = Selectable<Schema["pulledGames"]>;
