import { adminGameSchema, newGameSchema } from "@chalkline/core/schemas/adminGames";
import { idParamsSchema, sportQuerySchema } from "@chalkline/core/schemas/common";
import { gameCorrectionSchema } from "@chalkline/core/schemas/feed";
import { scoreboardSchema } from "@chalkline/core/schemas/games";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { getAdminId } from "../../platform/http/adminAccess";
import type { Routes } from "../../platform/http/routes";
import { requestGameRefresh } from "../sources/nationalFeed/pulledGames";
import { addGame } from "./addGame";
import { correctGame, releaseCorrection } from "./correctGame";
import { recordGameHistory } from "./gameHistory";
import { listOverriddenGames, loadAdminGame } from "./gameQueries";

const correctionBodySchema = gameCorrectionSchema.refine(
  (correction) => Object.keys(correction).length > 0,
  "Change at least one field.",
);

const tags = ["Admin"];
export const gameRouteSchema = { tags, params: idParamsSchema, response: { 200: adminGameSchema } };
export const gameListRouteSchema = {
  tags,
  querystring: sportQuerySchema,
  response: { 200: scoreboardSchema },
};

export function registerGameAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;

  routes.get(
    "/corrections",
    {
      schema: { ...gameListRouteSchema, summary: "The games with overridden fields, newest first" },
    },
    async ({ query }) => ({ games: await listOverriddenGames(database, query.sport) }),
  );

  routes.post(
    "/games",
    {
      schema: {
        summary: "Add a game that no source has reported",
        tags,
        body: newGameSchema,
        response: { 200: adminGameSchema },
      },
    },
    async (request) => {
      const userId = getAdminId(request);
      const gameId = await runTransaction(context, async (transaction) => {
        const addedId = await addGame(transaction, request.body);
        await recordGameHistory(transaction, [addedId], { action: "added", userId });
        return addedId;
      });
      return loadAdminGame(database, gameId);
    },
  );

  routes.get(
    "/games/:id",
    {
      schema: {
        ...gameRouteSchema,
        summary: "A game, voided or not, with its overrides and history",
      },
    },
    ({ params }) => loadAdminGame(database, params.id),
  );

  routes.patch(
    "/games/:id/correction",
    {
      schema: {
        ...gameRouteSchema,
        summary: "Correct fields of a game, overriding the feeds",
        body: correctionBodySchema,
      },
    },
    async (request) => {
      const { params, body: fields } = request;
      const userId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        await correctGame(transaction, params.id, fields);
        await recordGameHistory(transaction, [params.id], { action: "corrected", fields, userId });
      });
      return loadAdminGame(database, params.id);
    },
  );

  routes.delete(
    "/games/:id/correction",
    { schema: { ...gameRouteSchema, summary: "Release a game's overridden fields to the feeds" } },
    async (request) => {
      const gameId = request.params.id;
      const userId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        if (!(await releaseCorrection(transaction, gameId))) return;
        await recordGameHistory(transaction, [gameId], { action: "released", userId });
        await requestGameRefresh(transaction, gameId);
      });
      return loadAdminGame(database, gameId);
    },
  );
}
