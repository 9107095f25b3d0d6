import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { withTimeout } from "es-toolkit";
import type { FastifyReply } from "fastify";
import { z } from "zod";

import type { Routes } from "../../platform/http/routes";
import { HttpError } from "../../platform/http/errors";
import { resolveReplyOrigin } from "../../platform/http/webAppOrigin";
import { insertPageHead } from "./pageHead";
import { buildPicturePath, previewQuerySchema } from "./pictureRoute";
import { STORED_KINDS, type PreviewLoader, type PreviewTarget } from "./previewLoader";
import { SECTIONS } from "./sections";

/** After this, the app is sent without its preview, so that a slow database cannot delay it. */
const PREVIEW_TIMEOUT_MS = 2000;

const pageSchema = {
  hide: true,
  params: z.object({ id: z.string() }),
  querystring: previewQuerySchema,
};

/** Serves the app's index.html in `directory` with the preview of each public address. */
export function registerPageRoutes(
  routes: Routes,
  directory: string,
  loadPreview: PreviewLoader,
): void {
  /** On any failure the app still loads, and shows its own error state. */
  async function findPreview(reply: FastifyReply, target: PreviewTarget) {
    try {
      return await withTimeout(() => loadPreview(reply.request, target), PREVIEW_TIMEOUT_MS);
    } catch (error) {
      const isNotFound = error instanceof HttpError && error.statusCode === 404;
      if (isNotFound) reply.header("x-robots-tag", "noindex");
      else reply.log.warn({ err: error, req: reply.request }, "A link preview failed to load");
      return null;
    }
  }

  async function sendPage(reply: FastifyReply, path: string, target: PreviewTarget) {
    const origin = resolveReplyOrigin(reply);
    const [html, preview] = await Promise.all([
      readFile(join(directory, "index.html"), "utf8"),
      findPreview(reply, target),
    ]);
    reply.type("text/html; charset=utf-8");
    if (!preview) return html;
    return insertPageHead(html, {
      ...preview,
      type: target.kind === "news" ? "article" : "website",
      url: `${origin}/app/${path}${target.season ? `?season=${target.season}` : ""}`,
      pictureUrl: origin + buildPicturePath(target, preview.card),
    });
  }

  for (const { id, path } of SECTIONS) {
    routes.get(`/app/${path}`, { schema: { hide: true } }, (_request, reply) =>
      sendPage(reply, path, { kind: "sections", id }),
    );
  }

  const storedPages = [
    ...STORED_KINDS.map((kind) => ({ kind, suffix: "" })),
    { kind: "teams", suffix: "/resume" } as const,
  ];
  for (const { kind, suffix } of storedPages) {
    routes.get(`/app/${kind}/:id${suffix}`, { schema: pageSchema }, ({ params, query }, reply) => {
      const path = `${kind}/${encodeURIComponent(params.id)}${suffix}`;
      return sendPage(reply, path, { kind, ...params, ...query });
    });
  }
}
