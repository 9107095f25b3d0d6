import { bracketFieldSchema, bracketSchema } from "@chalkline/core/schemas/bracket";
import {
  adminTournamentSchema,
  siteKeySchema,
  siteUpdateSchema,
  statedFieldSchema,
  tournamentKeySchema,
} from "@chalkline/core/schemas/tournament";

import { deleteBracketOpeners, setBracketOpeners } from "../../ingest/brackets/openers";
import { deleteStatedSites } from "../../ingest/brackets/sites";
import { loadStatedField } from "../../ingest/brackets/statedField";
import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { overruleSite } from "./overruleSite";
import { loadBracket, loadTournament } from "./queries";

const tags = ["Tournament"];
const response = { 200: statedFieldSchema };

const SCHEMAS = {
  get: {
    summary: "A tournament, with what admins and imports have stated of it",
    tags,
    querystring: tournamentKeySchema,
    response: { 200: adminTournamentSchema },
  },
  setOpeners: {
    summary: "Set the four World Series openers",
    tags,
    body: bracketFieldSchema,
    response: { 200: bracketSchema },
  },
  deleteOpeners: {
    summary: "Leave the World Series openers to the games",
    tags,
    querystring: tournamentKeySchema,
    response,
  },
  setSite: {
    summary: "Set a regional or a super regional",
    tags,
    body: siteUpdateSchema,
    response,
  },
  deleteSite: {
    summary: "Leave a regional or a super regional to the games",
    tags,
    querystring: siteKeySchema,
    response,
  },
};

export function registerTournamentAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;

  routes.get("/tournament", { schema: SCHEMAS.get }, async ({ query }) => ({
    ...(await loadTournament(database, query)),
    stated: await loadStatedField(database, query),
  }));

  routes.put("/bracket", { schema: SCHEMAS.setOpeners }, async ({ body }) => {
    await runTransaction(context, (transaction) => setBracketOpeners(transaction, body));
    return loadBracket(database, body);
  });

  routes.delete("/bracket", { schema: SCHEMAS.deleteOpeners }, async ({ query }) => {
    await runTransaction(context, (transaction) => deleteBracketOpeners(transaction, query));
    return loadStatedField(database, query);
  });

  routes.put("/tournament/sites", { schema: SCHEMAS.setSite }, async ({ body }) => {
    await runTransaction(context, (transaction) => overruleSite(transaction, body));
    return loadStatedField(database, body);
  });

  routes.delete("/tournament/sites", { schema: SCHEMAS.deleteSite }, async ({ query }) => {
    const selection = { stage: query.stage, teamIds: [query.teamId] };
    await runTransaction(context, (transaction) =>
      deleteStatedSites(transaction, query, selection),
    );
    return loadStatedField(database, query);
  });
}
