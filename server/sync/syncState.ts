import { hash } from "node:crypto";

import type { FastifyRequest } from "fastify";

import type { SyncState } from "@chalkline/core/schemas/sync";

import { requireUser } from "../accounts/authenticate";
import { findAlertState } from "../alerts/alertState";
import { findUserClaim } from "../claims/queries";
import type { DataContext } from "../context";
import { listFollows } from "../follows/queries";
import { hashToken, readBearerToken } from "../http/bearerTokens";
import type { ChangeWatcher } from "./changeWatcher";

/**
 * Loads the signed-in user's state. Its cursor is a hash of the state, so that any server process
 * can compare it. `watcher` subscribes to each followed team before the team's games are read.
 */
export async function loadSyncState(
  context: DataContext,
  request: FastifyRequest,
  watcher: ChangeWatcher,
): Promise<SyncState> {
  const user = await requireUser(context, request);
  const follows = await listFollows(context.database, user.id);
  const teamFollows = follows.filter((follow) => follow.targetType === "team");
  watcher.watchUser(
    user.id,
    teamFollows.map((follow) => follow.targetId),
  );

  const claim = await findUserClaim(context.database, user.id);
  const alerts = await findAlertState(context, user.id, hashToken(readBearerToken(request)));
  const state = { user, follows, claim, alerts };
  return { cursor: hash("sha1", JSON.stringify(state), "base64url"), ...state };
}
