import { runPendingRecalculations } from "../../server/derived/recalculation/recalculationWorker";
import { buildSnapshot, postGames } from "./games";

export const DERIVED_TABLES = [
  "rankings",
  "standings",
  "head_to_head",
  "season_stats",
  "team_stats",
  "leader_values",
  "stat_distributions",
];

/** A 5–2 home win of Texas over UC Davis, unless `overrides` say otherwise. */
export function buildFinalSnapshot(overrides = {}) {
  return buildSnapshot({ status: "final", homeRuns: 5, awayRuns: 2, ...overrides });
}

/** Posts one final for each of `overridesList`, and resolves once the derived tables show them. */
export async function postFinals(server, ...overridesList) {
  const results = await postGames(server, overridesList.map(buildFinalSnapshot));
  await runPendingRecalculations(server.context);
  return results;
}

/** Resolves to the page of the first player whom a search for `name` finds. */
export async function getPlayerByName(server, name) {
  const { players } = await server.getJson(`/search?q=${encodeURIComponent(name)}`);
  return server.getJson(`/players/${players[0].id}`);
}
