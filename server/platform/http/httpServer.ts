import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from "node:http";

const REQUEST_TIMEOUT_MS = 60_000;
/** Exceeds the app's 20 s polling interval and the time for which a long poll stays open. */
const INACTIVITY_TIMEOUT_MS = 72_000;

/** Responds to a request ahead of the router and all of its hooks, or calls `next`. */
export type RawHandler = (
  request: IncomingMessage,
  output: ServerResponse,
  next: () => void,
) => void;

declare module "fastify" {
  interface FastifyInstance {
    addRawHandler: (handler: RawHandler) => void;
    /** What `request.ip` is for a routed request. */
    readClientAddress: (request: IncomingMessage) => string;
  }
}

/** Offers each request to `rawHandlers` in order, and passes the unhandled ones to `route`. */
export function createHttpServer(rawHandlers: RawHandler[], route: RequestListener): Server {
  function handleRequest(request: IncomingMessage, output: ServerResponse, handlerIndex = 0): void {
    const handler = rawHandlers[handlerIndex];
    if (handler) handler(request, output, () => handleRequest(request, output, handlerIndex + 1));
    else route(request, output);
  }
  // `keepAliveTimeout` creates a timer per response; the inactivity timeout, one per connection.
  const options = { keepAliveTimeout: 0, requestTimeout: REQUEST_TIMEOUT_MS };
  return createServer(options, handleRequest).setTimeout(INACTIVITY_TIMEOUT_MS);
}
