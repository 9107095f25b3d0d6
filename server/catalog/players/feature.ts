import { replaceId } from "../../platform/database/replaceId";
import type { Feature } from "../../platform/feature";

export const playerIdentityFeature: Feature = {
  eventHandlers: {
    teamMerged: ({ database }, mapping) => replaceId(database, "playerAliases", "teamId", mapping),
  },
};
