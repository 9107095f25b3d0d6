import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { range } from "es-toolkit";
import { SitemapIndexStream, SitemapStream } from "sitemap";

import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { countPublicPages, listPublicPages } from "./queries";

/** The protocol allows 50,000, but serializing that many would block the event loop. */
export const URLS_PER_FILE = 5000;
/** Stands for the request's origin in the cached XML. */
export const PLACEHOLDER_ORIGIN = "https://origin.invalid";

/** Builds the file with the 1-based `fileNumber`. */
export async function buildSitemapFile(database: Database, fileNumber: number): Promise<Buffer> {
  const pages = await listPublicPages(database, (fileNumber - 1) * URLS_PER_FILE, URLS_PER_FILE);
  if (pages.length === 0) throw createNotFoundError("sitemap");
  const xmlns = { news: false, xhtml: false, image: false, video: false };
  return buffer(
    Readable.from(pages).pipe(new SitemapStream({ hostname: PLACEHOLDER_ORIGIN, xmlns })),
  );
}

/** Builds the only file if every page fits in one, and otherwise the index of the files. */
export async function buildRootSitemap(database: Database): Promise<Buffer> {
  const fileCount = Math.ceil((await countPublicPages(database)) / URLS_PER_FILE);
  if (fileCount === 1) return buildSitemapFile(database, 1);
  const files = range(1, fileCount + 1).map((fileNumber) => ({
    url: `${PLACEHOLDER_ORIGIN}/sitemap-${fileNumber}.xml`,
  }));
  return buffer(Readable.from(files).pipe(new SitemapIndexStream()));
}
