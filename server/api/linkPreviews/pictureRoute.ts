import { z } from "zod";

import { idSchema, seasonQuerySchema } from "@chalkline/core/schemas/common";

import type { ServerContext } from "../../platform/context";
import type { Routes } from "../../platform/http/routes";
import { hashCard, PictureCache } from "./pictureCache";
import { STORED_KINDS, type PreviewLoader, type PreviewTarget } from "./previewLoader";
import type { Card } from "./types";

/** An invalid season is ignored, so that the page still loads. */
export const previewQuerySchema = z.object({
  season: seasonQuerySchema.shape.season.catch(undefined),
});

const schema = {
  summary: "The preview picture of a link, as a JPEG",
  tags: ["Sharing"],
  params: z.object({ kind: z.enum([...STORED_KINDS, "sections"]), id: idSchema }),
  querystring: previewQuerySchema,
};

/** Chat apps cache a picture by its URL, so `v` changes with `card`. The route ignores it. */
export function buildPicturePath({ kind, id, season }: PreviewTarget, card: Card): string {
  const query = `${season ? `season=${season}&` : ""}v=${hashCard(card).slice(0, 12)}`;
  return `/link-previews/${kind}/${encodeURIComponent(id)}.jpg?${query}`;
}

export function registerPictureRoute(
  routes: Routes,
  context: ServerContext,
  loadPreview: PreviewLoader,
): void {
  const pictures = new PictureCache(context);

  routes.get("/link-previews/:kind/:id.jpg", { schema }, async (request, reply) => {
    const { card } = await loadPreview(request, { ...request.params, ...request.query });
    const picture = await pictures.getPicture(card, request.ip);
    return reply.type("image/jpeg").header("cache-control", "public, max-age=300").send(picture);
  });
}
