import { sql } from "kysely";

import { buildRpiSeason } from "@chalkline/core/rankings/rpiSeason";

import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Stores the results that the RPI counts. Reads rate them, for any date or hypothetical game. */
export const recalculateRpi: RecalculationStep = async (transaction, inputs) => {
  const teams = await inputs.loadTeams();
  const teamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);
  const results = JSON.stringify(buildRpiSeason(await inputs.loadFinals(), teamIds));
  await transaction.database
    .insertInto("rpiSeasons")
    .values({ ...inputs.scope, results })
    .onConflict((conflict) =>
      conflict
        .columns(["sport", "season"])
        .doUpdateSet({ results: sql`excluded.results` })
        .where(sql<boolean>`rpi_seasons.results::text <> excluded.results::text`),
    )
    .execute();
  transaction.publish(`results:${inputs.scope.sport}`);
};
