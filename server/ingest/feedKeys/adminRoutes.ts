import { z } from "zod";

import {
  createdFeedKeySchema,
  feedKeyListSchema,
  feedKeyVoidResultSchema,
  newFeedKeySchema,
} from "@chalkline/core/schemas/feedKeys";

import type { ServerContext } from "../../platform/context";
import type { Routes } from "../../platform/http/routes";
import { getAdminId } from "../../platform/http/adminAccess";
import { createFeedKey, revokeFeedKeys } from "../sources/feed/feedKeys";
import { checkNewKey, listKeysWithCounts, requireKey } from "./queries";
import { voidFeedKey } from "./voidFeedKey";

const params = z.object({ id: z.coerce.number<number>().pipe(z.int32()) });

export function registerKeyAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;
  const tags = ["Admin"];

  async function revokeKey(keyId: number): Promise<void> {
    await requireKey(database, keyId);
    await revokeFeedKeys(context, String(keyId));
  }

  routes.get(
    "/feed-keys",
    { schema: { summary: "The feed keys", tags, response: { 200: feedKeyListSchema } } },
    async () => ({ keys: await listKeysWithCounts(database) }),
  );

  routes.post(
    "/feed-keys",
    {
      schema: {
        summary: "Create a feed key",
        tags,
        body: newFeedKeySchema,
        response: { 200: createdFeedKeySchema },
      },
    },
    async ({ body }) => {
      await checkNewKey(database, body);
      return { key: await createFeedKey(context, body.name, body.teamId ?? undefined) };
    },
  );

  routes.post(
    "/feed-keys/:id/revoke",
    { schema: { summary: "Revoke a feed key", tags, params } },
    async (request, reply) => {
      await revokeKey(request.params.id);
      return reply.status(204).send();
    },
  );

  routes.post(
    "/feed-keys/:id/void",
    {
      schema: {
        summary: "Revoke a feed key, and void all that it sent",
        tags,
        params,
        response: { 200: feedKeyVoidResultSchema },
      },
    },
    async (request) => {
      await revokeKey(request.params.id);
      return voidFeedKey(context, request.params.id, getAdminId(request));
    },
  );
}
