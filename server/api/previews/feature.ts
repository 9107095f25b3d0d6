import { SPORTS } from "@chalkline/core/games/sports";
import { idParamsSchema } from "@chalkline/core/schemas/common";
import { gamePreviewSchema } from "@chalkline/core/schemas/preview";

import { listStatsTopics } from "../../derived/stats/queries";
import { redirectMergedGames } from "../../ingest/games/mergedGames";
import type { Feature } from "../../platform/feature";
import { loadGamePreview } from "./gamePreview";

export const previewsFeature: Feature = {
  registerRoutes(routes, { cache, database }) {
    redirectMergedGames(routes, database);
    routes.get(
      "/games/:id/preview",
      {
        schema: {
          summary: "The forecast, and both sides as they stood before the first pitch",
          tags: ["Games"],
          params: idParamsSchema,
          response: { 200: gamePreviewSchema },
        },
      },
      ({ params }, reply) =>
        cache.sendResponse(reply, [`game:${params.id}`, ...SPORTS.flatMap(listStatsTopics)], () =>
          loadGamePreview(database, params.id),
        ),
    );
  },
};
