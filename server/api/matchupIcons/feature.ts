import { z } from "zod";

import { idSchema } from "@chalkline/core/schemas/common";

import type { Database } from "../../platform/database/schema";
import type { Feature } from "../../platform/feature";
import { createNotFoundError } from "../../platform/http/errors";
import { PictureCache } from "../linkPreviews/pictureCache";
import type { TeamLook } from "../linkPreviews/types";

const schema = {
  summary: "Get two teams' logos in one square PNG",
  tags: ["Teams"],
  params: z.object({ awayId: idSchema, homeId: idSchema }),
};

function loadTeamLook(database: Database, teamId: string): Promise<TeamLook> {
  return database
    .selectFrom("teams")
    .select(["abbreviation", "primaryColor", "logoUrl"])
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow(() => createNotFoundError("team"));
}

/** An Android notification has one icon, so a pinned game needs both logos in one file. */
export const matchupIconsFeature: Feature = {
  registerRoutes(routes, context) {
    const icons = new PictureCache(context);

    routes.get("/matchups/:awayId/:homeId.png", { schema }, async (request, reply) => {
      const teams = await Promise.all([
        loadTeamLook(context.database, request.params.awayId),
        loadTeamLook(context.database, request.params.homeId),
      ]);
      const icon = await icons.getPicture({ kind: "matchup", teams }, request.ip);
      return reply.type("image/png").header("cache-control", "public, max-age=86400").send(icon);
    });
  },
};
