import type { Generated, JSONColumnType } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import type { StatedName } from "@chalkline/core/players/chooseName";

import type { PlayerLink, RosterEntry } from "../../catalog/players/tables";

/** What a merge overwrote, apart from the rows that must follow merged games and teams. */
export interface MergeSnapshot {
  duplicate: StatedName;
  /** The kept player's name before the merge. */
  kept: StatedName;
  /** The kept player's name after the merge. */
  mergedName: string;
  links: PlayerLink[];
  aliases: { season: number; nameKey: string; number: string | null }[];
  /** The ids that earlier merges had redirected to the duplicate. */
  redirectedIds: string[];
}

declare module "../../platform/database/schema" {
  interface Schema {
    /** The merges that can be undone. */
    playerMerges: {
      id: Generated<number>;
      duplicateId: string;
      keptId: string;
      sport: Sport;
      isAutomatic: boolean;
      mergedAt: string;
      snapshot: JSONColumnType<MergeSnapshot>;
    };
    /** Both players' roster entries before a merge. */
    mergedRosterEntries: Omit<RosterEntry, "onlyGameId" | "onlyKeyId"> & { duplicateId: string };
    /** The duplicate's box lines before a merge. */
    mergedBoxLines: { duplicateId: string; gameId: string; type: string };
    /** Pairs that an admin has stated to be two people. */
    distinctPlayers: { firstId: string; secondId: string };
  }
}
