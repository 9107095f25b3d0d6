import { Share } from "react-native";

export interface SharedLink {
  text: string;
  url: string;
}

/** "copied" means that there is no share sheet, and the link went to the clipboard. */
export type ShareOutcome = "presented" | "copied";

export async function shareLink({ text, url }: SharedLink): Promise<ShareOutcome> {
  // Android ignores a separate `url`, so the message carries it.
  await Share.share({ message: `${text}\n${url}` });
  return "presented";
}
