import { createServer, type RequestListener, type Server } from "node:http";

import type { ResponseCache } from "../cache/responseCache";

const REQUEST_TIMEOUT_MS = 60_000;
/** Exceeds the app's 20 s polling interval and the time for which a long poll stays open. */
const INACTIVITY_TIMEOUT_MS = 72_000;

/** Responds from `cache` where it can, and passes every other request to `route`. */
export function createHttpServer(cache: ResponseCache, route: RequestListener): Server {
  // `keepAliveTimeout` creates a timer per response; the inactivity timeout, one per connection.
  const options = { keepAliveTimeout: 0, requestTimeout: REQUEST_TIMEOUT_MS };
  return createServer(options, (request, response) => {
    cache.handleRequest(request, response, () => route(request, response));
  }).setTimeout(INACTIVITY_TIMEOUT_MS);
}
