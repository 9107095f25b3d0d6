import { calculateHeadToHead, calculateStandings } from "@chalkline/core/rankings/standings";

import { replaceRows } from "../../platform/database/replaceRows";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";
import { replaceRowGroups } from "./replaceRowGroups";

/** Rebuilds a season's standings and head-to-head records from its finals. */
export const recalculateStandings: RecalculationStep = async (transaction, inputs) => {
  const { database } = transaction;
  const { scope } = inputs;
  const finals = await inputs.loadFinals();
  const differences = await inputs.loadRecordDifferences();

  const standings = calculateStandings(finals, differences).map((row) => ({ ...scope, ...row }));
  await replaceRows(database, "standings", scope, standings);
  await replaceRowGroups(database, "headToHead", scope, "teamId", calculateHeadToHead(finals));
  // Published even if no row changed: previews show the scores of earlier meetings.
  transaction.publish(`results:${scope.sport}`);
};
