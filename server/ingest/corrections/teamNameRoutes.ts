import { idParamsSchema, sportQuerySchema } from "@chalkline/core/schemas/common";
import {
  mappedNameListSchema,
  teamMappingResultSchema,
  teamMappingSchema,
  unknownTeamListSchema,
} from "@chalkline/core/schemas/corrections";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { mapTeamName } from "./mapTeamName";
import { undoTeamMapping } from "./undoTeamMapping";
import { confirmOpponent, listMappedNames, listUnknownTeams } from "./unknownTeams";

export function registerTeamNameRoutes(routes: Routes, context: ServerContext): void {
  const tags = ["Admin"];

  routes.get(
    "/team-names",
    {
      schema: {
        summary: "The team names that matched no Division I team",
        tags,
        querystring: sportQuerySchema,
        response: { 200: unknownTeamListSchema },
      },
    },
    async ({ query }) => ({ teams: await listUnknownTeams(context.database, query.sport) }),
  );

  routes.post(
    "/team-names/:id/map",
    {
      schema: {
        summary: "Make an unknown name another name of a team, and move its games there",
        tags,
        params: idParamsSchema,
        body: teamMappingSchema,
        response: { 200: teamMappingResultSchema },
      },
    },
    ({ params, body }) =>
      runTransaction(context, (transaction) =>
        mapTeamName(transaction, { fromId: params.id, toId: body.teamId }),
      ),
  );

  routes.get(
    "/team-mappings",
    {
      schema: {
        summary: "The team mappings that can be undone",
        tags,
        querystring: sportQuerySchema,
        response: { 200: mappedNameListSchema },
      },
    },
    async ({ query }) => ({ mappings: await listMappedNames(context.database, query.sport) }),
  );

  routes.delete(
    "/team-names/:id/map",
    { schema: { summary: "Undo the mapping of a name", tags, params: idParamsSchema } },
    async ({ params }, reply) => {
      await runTransaction(context, (transaction) => undoTeamMapping(transaction, params.id));
      return reply.status(204).send();
    },
  );

  routes.post(
    "/team-names/:id/confirm",
    {
      schema: {
        summary: "Confirm that an unknown name is a team outside Division I",
        tags,
        params: idParamsSchema,
      },
    },
    async ({ params }, reply) => {
      await confirmOpponent(context.database, params.id);
      return reply.status(204).send();
    },
  );
}
