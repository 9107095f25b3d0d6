import { isPlainObject } from "es-toolkit";
import { z } from "zod";

import { gameSnapshotSchema } from "@chalkline/core/schemas/feed";

import { estimateUpdateCost, parseUpdate, type ParsedUpdate } from "../../games/parseUpdate";
import { sortByStartTime } from "../../games/sortByStartTime";

const MAX_GAME_COUNT = 1000;
/** Exceeds the largest valid game. It bounds the validation errors of one game, and their memory. */
const MAX_VALUES_PER_GAME = 50_000;

/** Compiled schemas validate several times faster. */
const compiledSnapshotSchema = z.compile(gameSnapshotSchema, { strict: true });
const compiledListSchemas = (["plays", "box", "roster"] as const).map((name) => ({
  name,
  itemSchema: z.compile(gameSnapshotSchema.shape[name].unwrap().element, { strict: true }),
}));

/** Each game is validated on its own later, so that a bad one does not fail the request. */
export const feedBodySchema = z.object({
  games: z
    .array(
      z.unknown().meta(z.toJSONSchema(gameSnapshotSchema, { target: "openapi-3.0", io: "input" })),
    )
    .max(MAX_GAME_COUNT),
});

export interface PostedUpdate {
  /** The game's index in the post. */
  index: number;
  cost: number;
  read: () => ParsedUpdate;
}

/** `updates` are in the order in which they must be stored. */
export type ParsedJsonFeed = { updates: PostedUpdate[] } | { bodyError: string };

export type JsonFeedParser = (body: Uint8Array) => ParsedJsonFeed | Promise<ParsedJsonFeed>;

function hasTooManyValues(game: unknown): boolean {
  const values = [game];
  for (const value of values) {
    if (typeof value !== "object" || value === null) continue;
    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (values.length + children.length > MAX_VALUES_PER_GAME) return true;
    for (const child of children) values.push(child);
  }
  return false;
}

/** Ends each list of `game` at its first invalid item, because each validation error is costly. */
function truncateInvalidLists(game: Record<string, unknown>): void {
  for (const { name, itemSchema } of compiledListSchemas) {
    const list = game[name];
    if (!Array.isArray(list)) continue;
    const invalidIndex = list.findIndex((item) => !z.validate(itemSchema, item));
    if (invalidIndex >= 0) list.length = invalidIndex + 1;
  }
}

function parseGame(game: unknown): ParsedUpdate {
  if (hasTooManyValues(game)) {
    return { error: `game: Too big: expected at most ${MAX_VALUES_PER_GAME} values.` };
  }
  if (isPlainObject(game)) truncateInvalidLists(game);
  return parseUpdate(game, compiledSnapshotSchema);
}

function identifyGame({ parsed }: { parsed: ParsedUpdate }) {
  if ("error" in parsed) return { gameKey: "" };
  const { sport, sourceId, startTime } = parsed.update;
  return { gameKey: `${sport} ${sourceId}`, startTime };
}

/** Reads and validates a post. */
export function parseJsonFeed(body: Uint8Array): ParsedJsonFeed {
  let document: unknown;
  try {
    document = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(body));
  } catch {
    return { bodyError: "The body is not valid JSON in UTF-8." };
  }
  const { data } = feedBodySchema.safeParse(document);
  if (!data) return { bodyError: `games: Expected a list of at most ${MAX_GAME_COUNT} games.` };

  const games = data.games.map((game, index) => ({ index, parsed: parseGame(game) }));
  const updates = sortByStartTime(games, identifyGame).map(({ index, parsed }) => ({
    index,
    cost: estimateUpdateCost(parsed),
    read: () => parsed,
  }));
  return { updates };
}

declare module "../../../platform/context" {
  interface ServerDependencies {
    /** A worker thread needs the built server. Run from source, posts are parsed on the main thread. */
    parseJsonFeed: JsonFeedParser;
  }
}
