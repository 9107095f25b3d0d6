import { hash } from "node:crypto";

import type { SyncState } from "@chalkline/core/schemas/sync";

import { findSessionUsers } from "../accounts/sessions";
import { buildAlertState, findAlertRows } from "../alerts/alertState";
import { findClaimsByUser } from "../claims/queries";
import type { DataContext } from "../../platform/context";
import { listFollowsByUser, listTeamIds } from "../follows/queries";
import type { ChangeWatcher } from "./changeWatcher";

export interface Poll {
  tokenHash: string;
  watcher: ChangeWatcher;
}

/** The cursor is a hash of the state, so that any server process can compare it. */
function addCursor(state: Omit<SyncState, "cursor">): SyncState {
  return { cursor: hash("sha1", JSON.stringify(state), "base64url"), ...state };
}

/**
 * Loads the states of `polls` in a fixed number of queries, and omits the polls whose session has
 * ended. Each watcher subscribes to its user's teams before the teams' games are read.
 */
export async function loadSyncStates(
  context: DataContext,
  polls: Poll[],
): Promise<Map<Poll, SyncState>> {
  for (const { watcher } of polls) watcher.clearChanges();
  const tokenHashes = polls.map((poll) => poll.tokenHash);
  const usersByTokenHash = await findSessionUsers(context, tokenHashes);
  const userIds = [...usersByTokenHash.values()].map((user) => user.id);
  const followsByUser = await listFollowsByUser(context.database, userIds);

  const sessions = polls.flatMap((poll) => {
    const { tokenHash } = poll;
    const user = usersByTokenHash.get(tokenHash);
    if (!user) return [];
    const follows = followsByUser.get(user.id) ?? [];
    return { poll, tokenHash, user, userId: user.id, follows, teamIds: listTeamIds(follows) };
  });
  for (const { poll, userId, teamIds } of sessions) poll.watcher.watchUser(userId, teamIds);

  const claimsByUser = await findClaimsByUser(context.database, userIds);
  const alertRows = await findAlertRows(context, sessions);
  return new Map(
    sessions.map((session) => {
      const { poll, user, follows } = session;
      const claim = claimsByUser.get(user.id) ?? null;
      const alerts = buildAlertState(alertRows, session);
      return [poll, addCursor({ user, follows, claim, alerts })];
    }),
  );
}
