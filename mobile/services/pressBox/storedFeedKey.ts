import { reportError } from "@/services/crashReports";
import { readSecret, writeSecret } from "@/services/secretStorage";

const STORAGE_KEY = "chalkline.feedKey";

/** Resolves to "" if no key is stored or storage fails. */
export async function readStoredFeedKey(): Promise<string> {
  return (await readSecret(STORAGE_KEY).catch(reportError)) ?? "";
}

/** A `feedKey` of null deletes the stored key. */
export function storeFeedKey(feedKey: string | null): Promise<void> {
  return writeSecret(STORAGE_KEY, feedKey).catch(reportError);
}
