import { compact, uniqBy } from "es-toolkit";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../seasons/seasons";
import { addMissingConferences, loadConferenceFinder } from "./conferences";

export interface Membership {
  teamId: string;
  /** A conference's name or slug, or `null` for an independent. */
  conferenceName: string | null;
}

/**
 * Puts teams in Division I and in their conferences, from `season` until a later season replaces
 * them. Creates unknown conferences.
 */
export async function setConferenceMemberships(
  transaction: WriteTransaction,
  { sport, season, memberships }: SportSeason & { memberships: Membership[] },
): Promise<void> {
  const { database } = transaction;
  const names = compact(memberships.map((membership) => membership.conferenceName));
  await addMissingConferences(database, sport, names);
  const findConferenceId = await loadConferenceFinder(database, sport);
  const rows = uniqBy(memberships, ({ teamId }) => teamId).map(({ teamId, conferenceName }) => ({
    teamId,
    fromSeason: season,
    conferenceId: conferenceName ? findConferenceId(conferenceName) : null,
    inDivisionOne: true,
  }));
  await upsertRows(database, "conferenceMemberships", ["teamId", "fromSeason"], rows);
  transaction.publish(`directory:${sport}`);
}
