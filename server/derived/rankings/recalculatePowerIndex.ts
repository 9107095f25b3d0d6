import { calculatePowerRankings } from "@chalkline/core/rankings/powerIndex";

import type { RecalculationStep } from "../seasonInputs/seasonInputs";
import { replaceRowGroups } from "../standings/replaceRowGroups";

/** Rebuilds every week of a season's power index from its finals. */
export const recalculatePowerIndex: RecalculationStep = async (transaction, inputs) => {
  const finals = await inputs.loadFinals();
  const teams = await inputs.loadTeams();
  const ratedTeamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);

  const scope = { ...inputs.scope, system: "power" } as const;
  const rankings = calculatePowerRankings(finals, ratedTeamIds);
  await replaceRowGroups(transaction.database, "rankings", scope, "date", rankings);
  transaction.publish(`results:${scope.sport}`);
};
