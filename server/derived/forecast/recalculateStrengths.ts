import { listSeasons } from "../../catalog/seasons/seasons";
import { replaceRows } from "../../platform/database/replaceRows";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Stores the teams' strengths. If they changed, the next season, which starts from them, follows. */
export const recalculateStrengths: RecalculationStep = async (transaction, inputs) => {
  const { scope } = inputs;
  const seasons = await listSeasons(transaction.database, scope.sport);
  // No job would keep the rows of a season without games current.
  const strengths = seasons.includes(scope.season) ? (await inputs.loadForecast()).strengths : [];
  const rows = [...strengths].map(([teamId, { mean, variance }]) => ({
    ...scope,
    teamId,
    mean,
    variance,
  }));
  const changedRows = await replaceRows(transaction.database, "teamStrengths", scope, rows);
  if (changedRows.length === 0) return;

  transaction.publish(`results:${scope.sport}`);
  const nextSeason = seasons.findLast((season) => season > scope.season);
  if (nextSeason) await transaction.emit("seasonChanged", { ...scope, season: nextSeason });
};
