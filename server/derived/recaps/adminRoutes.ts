import { z } from "zod";

import { idParamsSchema } from "@chalkline/core/schemas/common";
import { pageQuerySchema, versionedSchema } from "@chalkline/core/schemas/editorial";
import {
  adminRecapFiltersSchema,
  adminRecapListSchema,
  adminRecapSchema,
  recapEditSchema,
} from "@chalkline/core/schemas/recaps";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { getAdminId } from "../../platform/http/adminAccess";
import type { Routes } from "../../platform/http/routes";
import { getAdminRecap, listAdminRecaps } from "./adminQueries";
import { editRecap, restoreRecap } from "./edits";

const tags = ["Admin"];
const params = idParamsSchema;
const response = { 200: z.object({ recap: adminRecapSchema }) };

const SCHEMAS = {
  list: {
    summary: "List recaps, flagged ones first",
    tags,
    querystring: adminRecapFiltersSchema.extend(pageQuerySchema.shape),
    response: { 200: adminRecapListSchema },
  },
  read: { summary: "Read a game's recap for editing", tags, params, response },
  edit: { summary: "Write or edit a game's recap", tags, params, body: recapEditSchema, response },
  restore: {
    summary: "Return to the generated recap",
    tags,
    params,
    body: versionedSchema,
    response,
  },
};

export function registerRecapAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;

  routes.get("/recaps", { schema: SCHEMAS.list }, ({ query }) =>
    listAdminRecaps(context, query, query.offset),
  );

  routes.get("/recaps/:id", { schema: SCHEMAS.read }, async (request) => ({
    recap: await getAdminRecap(database, request.params.id),
  }));

  routes.put("/recaps/:id", { schema: SCHEMAS.edit }, async (request) => {
    const adminId = getAdminId(request);
    const recap = await runTransaction(context, (transaction) =>
      editRecap(transaction, request.params.id, request.body, adminId),
    );
    return { recap };
  });

  routes.post("/recaps/:id/restore", { schema: SCHEMAS.restore }, async (request) => {
    const recap = await runTransaction(context, (transaction) =>
      restoreRecap(transaction, request.params.id, request.body.version),
    );
    return { recap };
  });
}
