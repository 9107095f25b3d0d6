import { hash } from "node:crypto";

import { LRUCache } from "lru-cache";

import type { ServerContext } from "../../platform/context";
import { createOverloadError } from "../../platform/http/errors";
import { KeyedQueues } from "../../platform/keyedQueues";
import { loadCardImages } from "./cardImages";
import type { Card } from "./types";

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
export const MAX_WAITING_PER_CLIENT = 50;
const MAX_PENDING_COUNT = 500;

export function hashCard(card: Card): string {
  return hash("sha256", JSON.stringify(card), "base64url");
}

/** Renders each card once. A client has one render in progress at a time, so clients take turns. */
export class PictureCache {
  private readonly pictures = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (picture) => picture.length,
  });
  private readonly pendingPictures = new Map<string, Promise<Buffer>>();
  private readonly clientQueues = new KeyedQueues(1);

  constructor(private readonly context: Pick<ServerContext, "database" | "renderPicture">) {}

  async getPicture(card: Card, clientAddress: string): Promise<Buffer> {
    const key = hashCard(card);
    const knownPicture = this.pictures.get(key) ?? this.pendingPictures.get(key);
    if (knownPicture) return knownPicture;
    if (
      this.pendingPictures.size >= MAX_PENDING_COUNT ||
      this.clientQueues.countWaitingTasks(clientAddress) >= MAX_WAITING_PER_CLIENT
    ) {
      throw createOverloadError();
    }

    const pendingPicture = this.clientQueues
      .runTask(clientAddress, () => this.renderCard(key, card))
      .finally(() => this.pendingPictures.delete(key));
    this.pendingPictures.set(key, pendingPicture);
    return pendingPicture;
  }

  private async renderCard(key: string, card: Card): Promise<Buffer> {
    const images = await loadCardImages(this.context.database, card);
    const picture = Buffer.from(await this.context.renderPicture({ card, images }));
    this.pictures.set(key, picture);
    return picture;
  }
}
