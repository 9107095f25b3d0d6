import { z } from "zod";

import { pollEntrySchema } from "./rankings";

/** The body of `POST /admin/polls`. */
export const pollPublicationSchema = pollEntrySchema.extend({
  replace: z
    .boolean()
    .optional()
    .describe("Whether to replace the date's poll. By default, only one of the same name is."),
});
export type PollPublication = z.infer<typeof pollPublicationSchema>;
