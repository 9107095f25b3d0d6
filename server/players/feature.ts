import { idParamsSchema } from "@chalkline/core/schemas/common";
import { playerDetailSchema } from "@chalkline/core/schemas/players";

import type { Feature } from "../feature";
import { loadPlayerDetail } from "./queries";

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
        // The game log shows scores, which change without a change to the player's own lines.
        const entries = await database
          .selectFrom("rosterEntries")
          .select("teamId")
          .where("playerId", "=", params.id)
          .execute();
        const teamTopics = entries.map(({ teamId }) => `team:${teamId}` as const);
        return cache.sendResponse(
          reply,
          [`player:${params.id}`, "verifications", ...teamTopics],
          () => loadPlayerDetail(database, params.id),
        );
      },
    );
  },
};
