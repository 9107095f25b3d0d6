import { bracketFieldSchema, type BracketField } from "@chalkline/core/schemas/bracket";

import type { QueueDefinition } from "../database/jobQueue";

export type BracketKey = Pick<BracketField, "sport" | "season">;

/** A job rewrites `bracketNodeId` on the games of one bracket. */
export const bracketLinkQueue: QueueDefinition<BracketKey> = {
  name: "link-bracket-games",
  dataSchema: bracketFieldSchema.pick({ sport: true, season: true }),
};
