import { Paths } from "expo-file-system";

import { resolveServerUrl } from "@/services/httpClient";
import { downloadImage } from "@/services/logoFiles";
import type { Pin } from "@/slices/pins";

const fileUrisByUrl = new Map<string, string>();

/** The server ignores `logos`. It changes the URL, and so the cached file, when a team gains a logo. */
function buildIconUrl({ teams: { away, home } }: Pin): string {
  const logoCount = [away, home].filter((team) => team.logoUrl !== null).length;
  return resolveServerUrl(`/matchups/${away.id}/${home.id}.png?logos=${logoCount}`);
}

/** The file with both teams' logos, once `downloadPinIcons` has stored it. */
export function getPinIconUri(pin: Pin): string | undefined {
  return fileUrisByUrl.get(buildIconUrl(pin));
}

/** Resolves to whether any of `pins` gained its icon. */
export async function downloadPinIcons(pins: Pin[]): Promise<boolean> {
  const missingUrls = pins.map(buildIconUrl).filter((url) => !fileUrisByUrl.has(url));
  await Promise.all(
    missingUrls.map(async (url) => {
      const fileUri = await downloadImage(url, Paths.cache);
      if (fileUri) fileUrisByUrl.set(url, fileUri);
    }),
  );
  return missingUrls.some((url) => fileUrisByUrl.has(url));
}
