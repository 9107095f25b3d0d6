import { sportQuerySchema } from "@chalkline/core/schemas/common";
import { mergeSuggestionListSchema, playerMergeSchema } from "@chalkline/core/schemas/corrections";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { mergePlayers } from "./mergePlayers";
import { listMergeSuggestions } from "./mergeSuggestions";

export function registerPlayerAdminRoutes(routes: Routes, context: ServerContext): void {
  const tags = ["Admin"];

  routes.get(
    "/players/duplicates",
    {
      schema: {
        summary: "Pairs of teammates' pages that may be one player",
        tags,
        querystring: sportQuerySchema,
        response: { 200: mergeSuggestionListSchema },
      },
    },
    async ({ query }) => ({
      suggestions: await listMergeSuggestions(context.database, query.sport),
    }),
  );

  routes.post(
    "/players/merge",
    { schema: { summary: "Merge two pages of one player", tags, body: playerMergeSchema } },
    async ({ body }, reply) => {
      await runTransaction(context, (transaction) => mergePlayers(transaction, body));
      return reply.status(204).send();
    },
  );
}
