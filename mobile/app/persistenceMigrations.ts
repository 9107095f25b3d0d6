import { nanoid } from "@reduxjs/toolkit";
import type { MigrationManifest, PersistedState } from "redux-persist";

/** The fields of version 1 that version 2 changes. */
interface StateV1 {
  session?: { user: object | null; ownerId: string | null; feedbackDraft: string };
  browsing?: object;
  followQueue?: Record<"confirmedFollows" | "queuedChanges" | "heldUnfollows", object[]>;
}

/** The server's migration gives this revision to every follow that it finds. */
const INITIAL_REVISION = "initial";

/** Files the feedback draft under its author, and clears the searches of an expired session. */
function separateAccountData({ session, browsing }: StateV1) {
  if (!session) return {};
  const { feedbackDraft, ...otherFields } = session;
  const feedback = { text: feedbackDraft, idempotencyKey: nanoid() };
  const isExpired = session.user === null && session.ownerId !== null;
  return {
    session: otherFields,
    forms: session.ownerId === null ? { guestFeedback: feedback } : { accountFeedback: feedback },
    ...(isExpired && { browsing: { ...browsing, recentResults: [] } }),
  };
}

function addFollowRevisions({ followQueue }: StateV1) {
  if (!followQueue) return {};
  const { confirmedFollows, queuedChanges, heldUnfollows } = followQueue;
  const migrateChange = (change: object) => ({ ...change, knownRevisions: [INITIAL_REVISION] });
  return {
    followQueue: {
      ...followQueue,
      confirmedFollows: confirmedFollows.map((follow) => ({
        ...follow,
        revision: INITIAL_REVISION,
      })),
      queuedChanges: queuedChanges.map(migrateChange),
      heldUnfollows: heldUnfollows.map(migrateChange),
    },
  };
}

/** Raise this, and add a migration under the new number, when a stored field changes its meaning. */
export const STATE_VERSION = 2;

export const STATE_MIGRATIONS: MigrationManifest = {
  2: (state: (PersistedState & StateV1) | undefined) =>
    state && { ...state, ...separateAccountData(state), ...addFollowRevisions(state) },
};
