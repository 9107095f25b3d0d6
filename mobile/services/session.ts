import type { Session } from "@chalkline/core/schemas/accounts";

import { reportError } from "@/services/crashReports";
import { readSecret, watchSecret, writeSecret } from "@/services/secretStorage";

const SESSION_KEY = "chalkline.session";

/** "expired" after the server rejected the token, and null after sign-out. */
export type StoredSession = Session | "expired" | null;

/** Unreadable storage counts as "expired": the user signs in again and loses no unsent change. */
export async function readStoredSession(): Promise<StoredSession> {
  try {
    return JSON.parse((await readSecret(SESSION_KEY)) ?? "null") as StoredSession;
  } catch (error) {
    reportError(error);
    return "expired";
  }
}

/** If storage fails, the session in memory still lasts until the app closes. */
export async function storeSession(session: StoredSession): Promise<void> {
  await writeSecret(SESSION_KEY, session && JSON.stringify(session)).catch(reportError);
}

export function watchStoredSession(onChange: (session: StoredSession) => void): void {
  watchSecret(SESSION_KEY, () => void readStoredSession().then(onChange));
}
