import type { Generated } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import type { PlayerMerge } from "@chalkline/core/schemas/corrections";

declare module "../../platform/database/schema" {
  interface Schema {
    /** `nameKey` is `buildSearchKey(name)`. */
    players: { id: Generated<string>; name: string; nameKey: string };
    rosterEntries: {
      playerId: string;
      season: number;
      teamId: string;
      number: string | null;
      position: string | null;
      classYear: string | null;
      /** The game that listed the entry, as long as no other game or import has. */
      onlyGameId: Generated<string | null>;
    };
    playerSourceIds: { source: string; sport: Sport; sourceId: string; playerId: string };
    /** The roster entries of players who were merged into `playerId`, which sources still send. */
    playerAliases: {
      playerId: string;
      season: number;
      teamId: string;
      nameKey: string;
      number: string | null;
    };
    /** The player that each id deleted by a merge now leads to. */
    mergedPlayers: PlayerMerge;
  }
}
