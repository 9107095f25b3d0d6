import { bracketFieldSchema } from "@chalkline/core/schemas/bracket";

import type { QueueDefinition } from "../database/jobQueue";
import type { SportSeason } from "../teams/seasons";

/** A job rewrites `bracketNodeId` on the games of one bracket. */
export const bracketLinkQueue: QueueDefinition<SportSeason> = {
  name: "link-bracket-games",
  dataSchema: bracketFieldSchema.pick({ sport: true, season: true }),
};
