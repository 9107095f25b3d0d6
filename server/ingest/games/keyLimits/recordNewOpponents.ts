import dayjs from "dayjs";
import { uniq } from "es-toolkit";

import { describeKeyLimit, KEY_LIMITS } from "@chalkline/core/games/updates/keyLimits";

import { insertMissingRows } from "../../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../../platform/database/transaction";
import type { AcceptedUpdate } from "../gameBatch";
import { getTeamKey, throwIfLimitExceeded, type LimitReasons } from "./keyLimitError";

const LIMIT_REASON = describeKeyLimit(
  KEY_LIMITS.opponentsPerYear,
  "opponents a year whose names match no team",
);

/**
 * Records which team's key created each of `newTeamIds`. Throws a `KeyLimitError` if `updates` take
 * a key over its limit.
 */
export async function recordNewOpponents(
  { database, now }: WriteTransaction,
  updates: AcceptedUpdate[],
  newTeamIds: string[],
): Promise<void> {
  const additions = updates.flatMap(({ reportedUpdate: update }) => {
    const key = getTeamKey(update.source);
    const teamId = key && [update.homeId, update.awayId].find((id) => newTeamIds.includes(id));
    return key && teamId ? { update, keyId: key.keyId, teamId } : [];
  });
  if (additions.length === 0) return;

  const rows = await database
    .selectFrom("feedKeyTeams")
    .selectAll()
    .where("keyId", "in", uniq(additions.map(({ keyId }) => keyId)))
    .where("createdAt", ">", dayjs(now).subtract(1, "year").toISOString())
    .execute();
  const reasons: LimitReasons = new Map();
  for (const { update, keyId, teamId } of additions) {
    if (rows.some((row) => row.teamId === teamId)) continue;
    const teamCount = rows.filter((row) => row.keyId === keyId).length;
    if (teamCount >= KEY_LIMITS.opponentsPerYear) reasons.set(update, LIMIT_REASON);
    else rows.push({ teamId, keyId, createdAt: now.toISOString() });
  }
  throwIfLimitExceeded(reasons);
  await insertMissingRows(database, "feedKeyTeams", rows);
}
