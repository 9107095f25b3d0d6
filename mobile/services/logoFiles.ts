import type { TeamBadge } from "@chalkline/core/schemas/liveActivities";
import { type Directory, File } from "expo-file-system";

import { BRAND } from "@/constants/theme";

/** After this time the caller gets no image, while the download finishes for the next call. */
const DOWNLOAD_TIMEOUT_MS = 3000;
const MAX_FILE_NAME_LENGTH = 100;

async function downloadMissingFile(url: string, directory: Directory | string): Promise<string> {
  const file = new File(directory, `${url.replace(/\W+/g, "-").slice(-MAX_FILE_NAME_LENGTH)}.png`);
  if (!file.exists) {
    try {
      await File.downloadFileAsync(url, file, { idempotent: true });
    } catch (error) {
      // Android leaves a partial file behind.
      if (file.exists) file.delete();
      throw error;
    }
  }
  return file.uri;
}

/** Resolves to the URI of the PNG's copy in `directory`, or to `undefined` if it is unavailable. */
export function downloadImage(
  url: string,
  directory: Directory | string,
): Promise<string | undefined> {
  return Promise.race([
    downloadMissingFile(url, directory).catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(() => resolve(undefined), DOWNLOAD_TIMEOUT_MS)),
  ]);
}

/** Points `badge` at a copy of its logo in `directory`, or at no logo if that is unavailable. */
export async function localizeLogo<Badge extends TeamBadge>(
  badge: Badge,
  directory: Directory | string,
): Promise<Badge> {
  if (badge.logoUri === undefined) return badge;
  const url = new URL(badge.logoUri);
  // ActivityKit does not draw large images.
  url.searchParams.set("size", "small");
  const logoUri = await downloadImage(url.href, directory);
  if (logoUri === undefined) return { ...badge, logoUri };
  // Logos are drawn for a white background.
  return { ...badge, logoUri, backgroundColor: BRAND.white, borderColor: BRAND.white };
}
