import { accountChangesSchema, accountSchema } from "@chalkline/core/schemas/accounts";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { requireUser } from "./authenticate";
import { deleteAccount } from "./deleteAccount";

const tags = ["Accounts"];
const response = { 200: accountSchema };

export function registerAccountRoutes(routes: Routes, context: ServerContext): void {
  routes.get(
    "/me",
    { schema: { summary: "Read the signed-in user", tags, response } },
    async (request) => ({ user: await requireUser(context, request) }),
  );

  routes.patch(
    "/me",
    { schema: { summary: "Save the user's theme", tags, body: accountChangesSchema, response } },
    async (request) => {
      const user = await requireUser(context, request);
      const { theme } = request.body;
      await runTransaction(context, async (transaction) => {
        const { database } = transaction;
        await database.updateTable("users").set({ theme }).where("id", "=", user.id).execute();
        transaction.publish(`user:${user.id}`);
      });
      return { user: { ...user, theme } };
    },
  );

  routes.delete(
    "/me",
    { schema: { summary: "Delete the account and all data linked to it", tags } },
    async (request, reply) => {
      await deleteAccount(context, await requireUser(context, request));
      return reply.status(204).send();
    },
  );
}
