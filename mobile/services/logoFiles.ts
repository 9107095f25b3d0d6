import type { TeamBadge } from "@chalkline/core/schemas/liveActivities";
import { type Directory, File } from "expo-file-system";

import { BRAND } from "@/constants/theme";

/** After this time the caller gets the roundel, while the download finishes for the next call. */
const DOWNLOAD_TIMEOUT_MS = 3000;
const MAX_FILE_NAME_LENGTH = 100;

/** Resolves to the file's URI. It takes the small logo, because ActivityKit refuses large images. */
async function downloadLogo(logoUrl: string, directory: Directory | string): Promise<string> {
  const file = new File(
    directory,
    `${logoUrl.replace(/\W+/g, "-").slice(-MAX_FILE_NAME_LENGTH)}.png`,
  );
  if (!file.exists) {
    const url = new URL(logoUrl);
    url.searchParams.set("size", "small");
    try {
      await File.downloadFileAsync(url.href, file, { idempotent: true });
    } catch (error) {
      // Android leaves a partial file behind.
      if (file.exists) file.delete();
      throw error;
    }
  }
  return file.uri;
}

/** Points `badge` at a copy of its logo in `directory`, or at no logo if that is unavailable. */
export async function localizeLogo<Badge extends TeamBadge>(
  badge: Badge,
  directory: Directory | string,
): Promise<Badge> {
  if (badge.logoUri === undefined) return badge;
  const logoUri = await Promise.race([
    downloadLogo(badge.logoUri, directory).catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(() => resolve(undefined), DOWNLOAD_TIMEOUT_MS)),
  ]);
  if (logoUri === undefined) return { ...badge, logoUri };
  // Logos are drawn for a white background.
  return { ...badge, logoUri, backgroundColor: BRAND.white, borderColor: BRAND.white };
}
