import { bracketFieldSchema, bracketSchema } from "@chalkline/core/schemas/bracket";
import { seasonQuerySchema } from "@chalkline/core/schemas/common";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { resolveSeason } from "../../catalog/seasons/seasons";
import { setBracketOpeners } from "../../ingest/brackets/openers";
import { loadBracket } from "./queries";

const tags = ["Bracket"];
const response = { 200: bracketSchema };

export function registerBracketRoutes(routes: Routes, context: ServerContext): void {
  routes.get(
    "/bracket",
    {
      schema: {
        summary: "Get a championship bracket",
        tags,
        querystring: seasonQuerySchema,
        response,
      },
    },
    ({ query }, reply) =>
      context.cache.sendResponse(
        reply,
        [`bracket:${query.sport}`, `schedule:${query.sport}`],
        async () => loadBracket(context.database, await resolveSeason(context, query)),
      ),
  );
}

export function registerBracketAdminRoutes(routes: Routes, context: ServerContext): void {
  routes.put(
    "/bracket",
    {
      schema: { summary: "Set a season's four openers", tags, body: bracketFieldSchema, response },
    },
    async ({ body: field }) => {
      await runTransaction(context, (transaction) => setBracketOpeners(transaction, field));
      return loadBracket(context.database, field);
    },
  );
}
