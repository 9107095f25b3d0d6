import { idParamsSchema } from "@chalkline/core/schemas/common";
import {
  mergeHistoryPageSchema,
  mergeHistoryQuerySchema,
  mergeRequestSchema,
  mergeSuggestionPageSchema,
  mergeSuggestionQuerySchema,
  playerMergeSchema,
  playerRenameSchema,
} from "@chalkline/core/schemas/playerAdmin";

import type { DataContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Routes } from "../../platform/http/routes";
import { markPlayersDistinct } from "./distinctPlayers";
import { listMerges } from "./mergeHistory";
import { mergePlayers } from "./mergePlayers";
import { listMergeSuggestions } from "./mergeSuggestions";
import { lockGameWrites } from "../games/gameWriteLock";
import { loadPlayerPage } from "./playerPages";
import { renamePlayer } from "./renamePlayer";
import { undoPlayerMerge } from "./undoPlayerMerge";

const tags = ["Admin"];

export function registerPlayerAdminRoutes(routes: Routes, context: DataContext): void {
  const { database } = context;

  routes.get(
    "/players/duplicates",
    {
      schema: {
        summary: "Pairs of pages that may be one player: teammates and transfers",
        tags,
        querystring: mergeSuggestionQuerySchema,
        response: { 200: mergeSuggestionPageSchema },
      },
    },
    ({ query }) => listMergeSuggestions(database, query),
  );

  routes.post(
    "/players/distinct",
    { schema: { summary: "State that two pages are two people", tags, body: playerMergeSchema } },
    async ({ body }, reply) => {
      await loadPlayerPage(database, body.keptId);
      await loadPlayerPage(database, body.duplicateId);
      await markPlayersDistinct(database, body);
      return reply.status(204).send();
    },
  );

  routes.post(
    "/players/merge",
    { schema: { summary: "Merge two pages of one player", tags, body: mergeRequestSchema } },
    async ({ body }, reply) => {
      const conflict = await runTransaction(context, async (transaction) => {
        await lockGameWrites(transaction);
        return mergePlayers(transaction, body, { isAutomatic: false });
      });
      if (conflict) throw new HttpError(409, "merge_refused", conflict);
      return reply.status(204).send();
    },
  );

  routes.get(
    "/players/merges",
    {
      schema: {
        summary: "The merges that can be undone, newest first",
        tags,
        querystring: mergeHistoryQuerySchema,
        response: { 200: mergeHistoryPageSchema },
      },
    },
    ({ query }) => listMerges(database, query),
  );

  routes.delete(
    "/players/merges/:id",
    {
      schema: { summary: "Undo the merge that removed this player", tags, params: idParamsSchema },
    },
    async ({ params }, reply) => {
      await runTransaction(context, async (transaction) => {
        const merge = await undoPlayerMerge(transaction, params.id);
        await markPlayersDistinct(transaction.database, merge);
      });
      return reply.status(204).send();
    },
  );

  routes.put(
    "/players/:id/name",
    {
      schema: {
        summary: "Rename a player",
        tags,
        params: idParamsSchema,
        body: playerRenameSchema,
      },
    },
    async ({ params, body }, reply) => {
      await runTransaction(context, (transaction) =>
        renamePlayer(transaction, params.id, body.name),
      );
      return reply.status(204).send();
    },
  );
}
