import type { FastifyRequest } from "fastify";

import {
  alertStateSchema,
  alertToggleSchema,
  pushDeviceSchema,
} from "@chalkline/core/schemas/alerts";

import { requireUser } from "../accounts/authenticate";
import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { hashToken, readBearerToken } from "../../platform/http/bearerTokens";
import type { Routes } from "../../platform/http/routes";
import { findAlertState } from "./alertState";
import { deletePushDevice, storeAlertToggle, storePushDevice } from "./subscriptions";

const tags = ["Alerts"];

export function registerAlertRoutes(routes: Routes, context: ServerContext): void {
  async function requireSession(request: FastifyRequest) {
    const user = await requireUser(context, request);
    return { userId: user.id, tokenHash: hashToken(readBearerToken(request)) };
  }

  routes.patch(
    "/me/alerts",
    {
      schema: {
        tags,
        summary: "Turn one notification toggle on or off",
        body: alertToggleSchema,
        response: { 200: alertStateSchema },
      },
    },
    async (request) => {
      const { userId, tokenHash } = await requireSession(request);
      await runTransaction(context, (transaction) =>
        storeAlertToggle(transaction, userId, request.body),
      );
      return findAlertState(context, userId, tokenHash);
    },
  );

  routes.post(
    "/me/push",
    { schema: { tags, summary: "Start messages for this device", body: pushDeviceSchema } },
    async (request, reply) => {
      const { tokenHash } = await requireSession(request);
      await runTransaction(context, (transaction) =>
        storePushDevice(transaction, tokenHash, request.body),
      );
      return reply.status(204).send();
    },
  );

  routes.delete(
    "/me/push",
    { schema: { tags, summary: "Stop messages for this device" } },
    async (request, reply) => {
      const { tokenHash } = await requireSession(request);
      await runTransaction(context, (transaction) => deletePushDevice(transaction, tokenHash));
      return reply.status(204).send();
    },
  );
}
