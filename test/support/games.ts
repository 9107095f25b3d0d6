import { createFeedKey } from "../../server/ingest/sources/feed/feedKeys";

let lastTimestampMs = 0;

/** The current time, but always later than the previous call's result. */
function createTimestamp() {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return new Date(lastTimestampMs).toISOString();
}

/** A live baseball game, UC Davis at Texas, with only the required fields and a rising `updatedAt`. */
export function buildSnapshot(overrides = {}) {
  const game = {
    sport: "baseball",
    date: "2025-03-01",
    home: "texas",
    away: "uc-davis",
    status: "live",
    ...overrides,
  };
  const sourceId = [game.date, game.away, game.home, game.gameNumber ?? 1].join("/");
  return { sourceId, updatedAt: createTimestamp(), ...game };
}

const feedKeysByContext = new WeakMap();

/** Resolves to the key with which `postGames` posts to `server` by default. */
export function getFeedKey({ context }) {
  if (!feedKeysByContext.has(context))
    feedKeysByContext.set(context, createFeedKey(context, "test"));
  return feedKeysByContext.get(context);
}

/** Posts to the JSON feed and resolves to its results. Throws unless the status is 200. */
export async function postGames(server, snapshots, feedKey) {
  const { status, body } = await server.request("POST", "/feed/games", {
    token: feedKey ?? (await getFeedKey(server)),
    body: { games: snapshots },
  });
  if (status !== 200)
    throw new Error(`POST /feed/games answered ${status}: ${JSON.stringify(body)}`);
  return body.results;
}

/** Posts a press-box file and resolves to the response. `query` defaults to baseball. */
export async function postStatcrewFile(server, xml, query = {}) {
  const queryString = new URLSearchParams({ sport: "baseball", ...query });
  return server.request("POST", `/feed/statcrew?${queryString}`, {
    token: await getFeedKey(server),
    headers: { "content-type": "application/xml" },
    body: xml,
  });
}
