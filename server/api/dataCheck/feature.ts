import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import { seasonQuerySchema } from "@chalkline/core/schemas/common";
import { dataCheckSchema, type DataCheck } from "@chalkline/core/schemas/dataCheck";
import { checkRecords } from "@chalkline/core/seasons/checkRecords";
import { STRUCTURE_FIELDS } from "@chalkline/core/seasons/inferSeasonStructure";
import { SCHEDULE_FIELDS } from "@chalkline/core/seasons/scheduleGame";

import { resolveSeason, type SportSeason } from "../../catalog/seasons/seasons";
import { listOfficialRecords } from "../../derived/seasonInputs/officialRecords";
import { listIncompleteRows } from "../../ingest/publishedRecords/incompleteRows";
import type { Database } from "../../platform/database/schema";
import type { Feature } from "../../platform/feature";

async function loadDataCheck(database: Database, scope: SportSeason): Promise<DataCheck> {
  const [games, officialRecords, incompleteRows] = await Promise.all([
    database
      .selectFrom("games")
      .select(["id", ...SCHEDULE_FIELDS, ...STRUCTURE_FIELDS])
      .where((builder) => builder.and(scope))
      .execute(),
    listOfficialRecords(database, scope),
    listIncompleteRows(database, scope),
  ]);
  const opponentlessRows = incompleteRows.filter((row) => row.missing === "opponent");
  return {
    season: scope.season,
    throughDate: officialRecords[0]?.throughDate ?? null,
    checkedTeamCount: officialRecords.length,
    teams: checkRecords(games.sort(comparePlayingOrder), officialRecords, opponentlessRows),
  };
}

export const dataCheckFeature: Feature = {
  registerAdminRoutes(routes, context) {
    routes.get(
      "/data-check",
      {
        schema: {
          summary: "The teams whose games differ from the NCAA's record, with the likely games",
          tags: ["Admin"],
          querystring: seasonQuerySchema,
          response: { 200: dataCheckSchema },
        },
      },
      async ({ query }) => loadDataCheck(context.database, await resolveSeason(context, query)),
    );
  },
};
