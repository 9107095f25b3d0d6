import { basename } from "node:path/posix";

import type { Database } from "../../platform/database/schema";
import { getPublishedImage } from "../news/images";
import type { Card, PictureRequest } from "./types";

/** Reads the stored files that `card` refers to. Rendering never makes a request. */
export async function loadCardImages(
  database: Database,
  card: Card,
): Promise<PictureRequest["images"]> {
  const images = new Map<string, Uint8Array>();
  if (card.kind === "story") {
    if (!card.heroUrl) return images;
    const { data } = await getPublishedImage(database, basename(card.heroUrl));
    return images.set(card.heroUrl, data);
  }

  const teams = card.kind === "game" ? [card.away.team, card.home.team] : [card.team];
  for (const { logoUrl } of teams) {
    if (!logoUrl) continue;
    const logo = await database
      .selectFrom("logos")
      .select("png")
      .where("sourceSlug", "=", basename(logoUrl, ".png"))
      .executeTakeFirst();
    if (logo) images.set(logoUrl, logo.png);
  }
  return images;
}
