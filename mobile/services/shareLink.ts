import { Share } from "react-native";

import type { SharedLink, ShareOutcome } from "@/services/sharedLink";

export async function shareLink({ text, url }: SharedLink): Promise<ShareOutcome> {
  // Android ignores a separate `url`, so the message carries it.
  await Share.share({ message: `${text}\n${url}` });
  return "presented";
}
