import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { getAdminId } from "../../platform/http/adminAccess";
import type { Routes } from "../../platform/http/routes";
import { restoreGame, voidGames } from "../games/voidGames";
import { recordGameHistory } from "./gameHistory";
import { listVoidedGames, loadAdminGame } from "./gameQueries";
import { gameListRouteSchema, gameRouteSchema } from "./gameRoutes";

export function registerVoidRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;

  routes.get(
    "/voided-games",
    { schema: { ...gameListRouteSchema, summary: "The voided games, most recently voided first" } },
    async ({ query }) => ({ games: await listVoidedGames(database, query.sport) }),
  );

  routes.post(
    "/games/:id/void",
    { schema: { ...gameRouteSchema, summary: "Void a false or duplicate game" } },
    async (request) => {
      const gameId = request.params.id;
      const userId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        const voidedIds = await voidGames(transaction, [gameId]);
        await recordGameHistory(transaction, voidedIds, { action: "voided", userId });
      });
      return loadAdminGame(database, gameId);
    },
  );

  routes.post(
    "/games/:id/restore",
    { schema: { ...gameRouteSchema, summary: "Restore a voided game" } },
    async (request) => {
      const gameId = request.params.id;
      const userId = getAdminId(request);
      await runTransaction(context, async (transaction) => {
        if (!(await restoreGame(transaction, gameId))) return;
        await recordGameHistory(transaction, [gameId], { action: "restored", userId });
      });
      return loadAdminGame(database, gameId);
    },
  );
}
