import { calculateHeadToHead, calculateStandings } from "@chalkline/core/rankings/standings";

import { replaceRows } from "../../platform/database/replaceRows";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Rebuilds a season's standings and head-to-head records from its finals. */
export const recalculateStandings: RecalculationStep = async (transaction, inputs) => {
  const { database } = transaction;
  const { scope } = inputs;
  const finals = await inputs.loadFinals();
  const teams = await inputs.loadTeams();
  const conferenceIds = new Map(teams.map((team) => [team.id, team.conferenceId]));

  const standings = calculateStandings(finals, conferenceIds).map((row) => ({ ...scope, ...row }));
  const records = calculateHeadToHead(finals, conferenceIds).map((row) => ({ ...scope, ...row }));
  await replaceRows(database, "standings", scope, standings);
  await replaceRows(database, "headToHead", scope, records);
  // Published even if no row changed: previews show the scores of earlier meetings.
  transaction.publish(`results:${scope.sport}`);
};
