import { SPORTS } from "@chalkline/core/games/sports";
import { idParamsSchema } from "@chalkline/core/schemas/common";
import { gamePreviewSchema } from "@chalkline/core/schemas/teams";

import { listSeasonTopics } from "../../catalog/seasons/seasons";
import type { Feature } from "../../platform/feature";
import { loadGamePreview } from "./gamePreview";

export const previewsFeature: Feature = {
  registerRoutes(routes, { cache, database }) {
    routes.get(
      "/games/:id/preview",
      {
        schema: {
          summary: "Both sides' records, earlier meetings and the chance of a home win",
          tags: ["Games"],
          params: idParamsSchema,
          response: { 200: gamePreviewSchema },
        },
      },
      ({ params }, reply) =>
        cache.sendResponse(reply, [`game:${params.id}`, ...SPORTS.flatMap(listSeasonTopics)], () =>
          loadGamePreview(database, params.id),
        ),
    );
  },
};
