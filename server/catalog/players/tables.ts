import type { Generated, Selectable } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import type { NameOrigin } from "@chalkline/core/players/chooseName";
import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import type { Schema } from "../../platform/database/schema";

/** A source's own id for a player. `source` is a key from `buildPlayerSourceKey`. */
export interface PlayerLink {
  source: string;
  sport: Sport;
  sourceId: string;
}

declare module "../../platform/database/schema" {
  interface Schema {
    /** `nameKey` is `buildSearchKey(name)`. */
    players: {
      id: Generated<string>;
      name: string;
      nameKey: string;
      nameOrigin: Generated<NameOrigin>;
    };
    rosterEntries: {
      playerId: string;
      season: number;
      teamId: string;
      number: string | null;
      position: string | null;
      classYear: string | null;
      /** The game that listed the entry, as long as no other game or import has. */
      onlyGameId: Generated<string | null>;
      /** The feed key that listed the entry, as long as no other source has. */
      onlyKeyId: Generated<number | null>;
    };
    playerSourceIds: PlayerLink & { playerId: string };
    /** The spellings that `playerId` lost in a merge or a rename, which sources still send. */
    playerAliases: {
      playerId: string;
      season: number;
      teamId: string;
      nameKey: string;
      number: string | null;
    };
    /** The player that each id deleted by a merge now leads to. */
    mergedPlayers: PlayerMerge;
    /** The queue of teams to search for players who are stored more than once. */
    rosterChecks: { id: Generated<number>; teamId: string };
  }
}

export type RosterEntry = Selectable<Schema["rosterEntries"]>;
