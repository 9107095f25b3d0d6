import { z } from "zod";

import { MAX_SYNC_WAIT_SECONDS } from "../accounts/accountRules";
import { userSchema } from "./accounts";
import { alertStateSchema } from "./alerts";
import { claimSchema } from "./claims";
import { followSchema } from "./follows";

export const syncQuerySchema = z.object({
  cursor: z.string().max(200).optional().describe("The cursor of the previous response."),
  wait: z.coerce
    .number<number>()
    .min(0)
    .max(MAX_SYNC_WAIT_SECONDS)
    .default(MAX_SYNC_WAIT_SECONDS)
    .describe("The seconds to hold the request while nothing changes."),
});
export type SyncQuery = z.infer<typeof syncQuerySchema>;

/** `GET /me/sync` */
export const syncStateSchema = z.object({
  cursor: z.string(),
  user: userSchema,
  follows: z.array(followSchema),
  claim: claimSchema.nullable(),
  alerts: alertStateSchema,
});
export type SyncState = z.infer<typeof syncStateSchema>;
