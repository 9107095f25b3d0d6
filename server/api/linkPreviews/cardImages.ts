import { basename } from "node:path/posix";

import type { Database } from "../../platform/database/schema";
import { getPublishedImage } from "../news/images";
import type { Card, PictureRequest, StoryCard, TeamLook } from "./types";

function listTeams(card: Exclude<Card, StoryCard>): TeamLook[] {
  if (card.kind === "matchup") return card.teams;
  return card.kind === "game" ? [card.away.team, card.home.team] : [card.team];
}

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

  for (const { logoUrl } of listTeams(card)) {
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
