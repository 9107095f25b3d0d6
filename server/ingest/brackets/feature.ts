import { sql } from "kysely";

import { replaceId } from "../../platform/database/replaceId";
import type { Feature } from "../../platform/feature";

export const bracketOpenersFeature: Feature = {
  eventHandlers: {
    async teamMerged({ database }, mapping) {
      await replaceId(database, "bracketOpeners", "homeId", mapping);
      await replaceId(database, "bracketOpeners", "awayId", mapping);
      await replaceId(database, "tournamentSites", "hostId", mapping);
      await replaceId(database, "tournamentSites", "winnerId", mapping);
      await database
        .updateTable("tournamentSites")
        .set({ teamIds: sql`array_replace(team_ids, ${mapping.fromId}, ${mapping.toId})` })
        .where(sql<boolean>`${mapping.fromId} = any(team_ids)`)
        .execute();
    },
  },
};
