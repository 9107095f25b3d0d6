import { setStringAsync } from "expo-clipboard";

import type { SharedLink, ShareOutcome } from "@/services/sharedLink";

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  if (!("share" in navigator)) {
    if (await setStringAsync(link.url)) return "copied";
    throw new Error("The browser denied access to the clipboard.");
  }
  try {
    await navigator.share(link);
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === "AbortError";
    if (!isDismissed) throw error;
  }
  return "presented";
}
