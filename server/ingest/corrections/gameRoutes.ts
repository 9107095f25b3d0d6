import { idParamsSchema, sportQuerySchema } from "@chalkline/core/schemas/common";
import { adminGameSchema } from "@chalkline/core/schemas/corrections";
import { gameCorrectionSchema } from "@chalkline/core/schemas/feed";
import { scoreboardSchema } from "@chalkline/core/schemas/games";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { getAdminId } from "../../platform/http/adminAccess";
import { correctGame, releaseCorrection } from "./correctGame";
import type { Routes } from "../../platform/http/routes";
import { requestGameRefresh } from "../sources/nationalFeed/pulledGames";
import { listHeldGames, loadAdminGame, recordCorrection } from "./gameQueries";

const correctionBodySchema = gameCorrectionSchema.refine(
  (correction) => Object.keys(correction).length > 0,
  "Change at least one field.",
);

export function registerGameAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;
  const tags = ["Admin"];
  const gameRouteSchema = { tags, params: idParamsSchema, response: { 200: adminGameSchema } };

  routes.get(
    "/corrections",
    {
      schema: {
        summary: "The games that a correction holds, most recently corrected first",
        tags,
        querystring: sportQuerySchema,
        response: { 200: scoreboardSchema },
      },
    },
    async ({ query }) => ({ games: await listHeldGames(database, query.sport) }),
  );

  routes.get(
    "/games/:id",
    { schema: { ...gameRouteSchema, summary: "A game with its held fields and their history" } },
    ({ params }) => loadAdminGame(database, params.id),
  );

  routes.patch(
    "/games/:id/correction",
    {
      schema: {
        ...gameRouteSchema,
        summary: "Correct fields of a game, and hold them against the feeds",
        body: correctionBodySchema,
      },
    },
    async (request) => {
      const gameId = request.params.id;
      const adminId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        await correctGame(transaction, gameId, request.body, adminId);
        await recordCorrection(transaction, gameId, request.body, adminId);
      });
      return loadAdminGame(database, gameId);
    },
  );

  routes.delete(
    "/games/:id/correction",
    { schema: { ...gameRouteSchema, summary: "Release a game's held fields to the feeds" } },
    async (request) => {
      const gameId = request.params.id;
      const adminId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        const wasHeld = await releaseCorrection(transaction, gameId);
        if (!wasHeld) return;
        await recordCorrection(transaction, gameId, null, adminId);
        await requestGameRefresh(transaction, gameId);
      });
      return loadAdminGame(database, gameId);
    },
  );
}
