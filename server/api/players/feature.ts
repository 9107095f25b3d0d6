import { idParamsSchema } from "@chalkline/core/schemas/common";
import { playerDetailSchema } from "@chalkline/core/schemas/players";

import type { Feature } from "../../platform/feature";
import { findMergeTargetId, loadPlayerDetail } from "./queries";

export const playersFeature: Feature = {
  registerRoutes(routes, { cache, database }) {
    routes.get(
      "/players/:id",
      {
        schema: {
          summary: "A player with season stats and career game log",
          tags: ["Players"],
          params: idParamsSchema,
          response: { 200: playerDetailSchema },
        },
      },
      async ({ params }, reply) => {
        const keptId = await findMergeTargetId(database, params.id);
        if (keptId) return reply.redirect(`/players/${keptId}`);
        return cache.sendResponse(reply, [`player:${params.id}`, "verifications"], () =>
          loadPlayerDetail(database, params.id),
        );
      },
    );
  },
};
