import { sortBy, zip } from "es-toolkit";

import type { UpdateResult } from "@chalkline/core/schemas/feed";

import type { ServerContext } from "../../../platform/context";
import { HttpError } from "../../../platform/http/errors";
import { KeyedQueues } from "../../../platform/keyedQueues";
import type { GameSource } from "../../games/gameChange";
import { estimateUpdateCost, type ParsedUpdate } from "../../games/parseUpdate";
import type { PressBoxFile } from "../pressBox/parseFile";
import { parseXmlBody } from "../pressBox/xmlBodies";
import { PostQueue } from "./postQueue";
import { storePosts } from "./storePosts";

export interface Sender {
  source: GameSource;
  /** Aborts once the sender no longer waits for a response. */
  signal: AbortSignal;
}

interface QueuedUpdate {
  cost: number;
  read: () => ParsedUpdate;
}

/** Parses posts and queues them. Sources take turns at the parsers, so one cannot delay the others. */
export class PostQueueIntake {
  private readonly jsonParses = new KeyedQueues(1);
  /** The second file keeps the thread busy. That one thread returns files in their order of arrival. */
  private readonly fileParses = new KeyedQueues(2);
  private readonly queue = new PostQueue<QueuedUpdate>((posts) =>
    storePosts(
      this.context,
      posts.map(({ source, games }) => ({ source, games: games.map((game) => game.read()) })),
    ),
  );

  constructor(private readonly context: ServerContext) {}

  async storeJsonPost({ source, signal }: Sender, body: Buffer): Promise<UpdateResult[]> {
    const parsed = await this.jsonParses.runTask(source.name, async () => {
      signal.throwIfAborted();
      return this.context.parseJsonFeed(body);
    });
    if ("bodyError" in parsed) throw new HttpError(400, "invalid_request", parsed.bodyError);

    const results = await this.queue.addPost({ source, games: parsed.updates }, signal);
    const pairs = sortBy(zip(parsed.updates, results), [([update]) => update.index]);
    return pairs.map(([, result]) => result);
  }

  async storeFilePost({ source, signal }: Sender, file: PressBoxFile): Promise<UpdateResult[]> {
    const parsed = await this.fileParses.runTask(source.name, async () => {
      signal.throwIfAborted();
      return parseXmlBody(this.context, file);
    });
    const cost = estimateUpdateCost(parsed, { isTeamKey: Boolean(source.teamId) });
    const games = [{ cost, read: () => parsed }];
    return this.queue.addPost({ source, games }, signal);
  }
}
