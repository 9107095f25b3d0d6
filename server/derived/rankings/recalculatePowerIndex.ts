import { calculatePowerRankings } from "@chalkline/core/rankings/powerIndex";

import { replaceRows } from "../../platform/database/replaceRows";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Rebuilds every week of a season's power index from its finals. */
export const recalculatePowerIndex: RecalculationStep = async (transaction, inputs) => {
  const finals = await inputs.loadFinals();
  const teams = await inputs.loadTeams();
  const ratedTeamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);

  const scope = { ...inputs.scope, system: "power" } as const;
  const rankings = calculatePowerRankings(finals, ratedTeamIds).map((row) => ({
    ...scope,
    ...row,
    pollName: null,
  }));
  await replaceRows(transaction.database, "rankings", scope, rankings);
  transaction.publish(`results:${scope.sport}`);
};
