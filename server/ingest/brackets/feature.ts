import { replaceId } from "../../platform/database/replaceId";
import type { Feature } from "../../platform/feature";

export const bracketOpenersFeature: Feature = {
  eventHandlers: {
    async teamMerged({ database }, mapping) {
      await replaceId(database, "bracketOpeners", "homeId", mapping);
      await replaceId(database, "bracketOpeners", "awayId", mapping);
    },
  },
};
