import { randomBytes } from "node:crypto";

import dayjs from "dayjs";
import sharp from "sharp";

import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { runTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const MAX_INPUT_MEGAPIXELS = 64;
const MAX_STORED_EDGE_PIXELS = 1440;
/** An upload outlives this only if an article uses it. Until then an unsaved draft may. */
const UNUSED_IMAGE_RETENTION_DAYS = 30;

/** Re-encoding also drops the file's metadata, such as where a photograph was taken. */
async function convertToWebp(file: Buffer): Promise<Buffer> {
  const image = sharp(file, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, autoOrient: true });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format: ${format}`);
  return image
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer();
}

/** Stores a JPEG, PNG or WebP `file`, and returns the id to save as an article's `heroImageId`. */
export async function storeImage(context: DataContext, file: Buffer): Promise<string> {
  const data = await convertToWebp(file).catch(() => {
    const message = `We couldn't read that picture. Use a JPEG, PNG or WebP of up to ${MAX_INPUT_MEGAPIXELS} megapixels.`;
    throw new HttpError(400, "invalid_image", message);
  });
  const id = randomBytes(16).toString("hex");
  await runTransaction(context, async ({ database, now }) => {
    await database
      .insertInto("articleImages")
      .values({ id, data, createdAt: now.toISOString() })
      .execute();
    await deleteUnusedImages(database, now);
  });
  return id;
}

async function deleteUnusedImages(database: Database, now: Date): Promise<void> {
  const usedIds = database
    .selectFrom("articles")
    .select("heroImageId")
    .where("heroImageId", "is not", null);
  await database
    .deleteFrom("articleImages")
    .where("createdAt", "<", dayjs(now).subtract(UNUSED_IMAGE_RETENTION_DAYS, "day").toISOString())
    .where("id", "not in", usedIds)
    .execute();
}

function selectImage(database: Database, id: string) {
  return database.selectFrom("articleImages").where("articleImages.id", "=", id);
}

export async function assertImageExists(database: Database, id: string): Promise<void> {
  const image = await selectImage(database, id).select("id").forKeyShare().executeTakeFirst();
  if (!image)
    throw new HttpError(400, "invalid_image", "That picture is gone. Please add it again.");
}

export function getImage(database: Database, id: string): Promise<{ data: Buffer }> {
  return selectImage(database, id)
    .select("data")
    .executeTakeFirstOrThrow(() => createNotFoundError("picture"));
}

export function getPublishedImage(database: Database, id: string): Promise<{ data: Buffer }> {
  return selectImage(database, id)
    .innerJoin("articles", "articles.heroImageId", "articleImages.id")
    .select("data")
    .where("articles.status", "=", "published")
    .limit(1)
    .executeTakeFirstOrThrow(() => createNotFoundError("picture"));
}
