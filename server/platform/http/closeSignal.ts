import type { FastifyReply } from "fastify";

import { HttpError } from "./errors";

const CLOSED_ERROR = new HttpError(503, "connection_closed", "The connection was closed.");

/**
 * Aborts once the response is sent or the client disconnects. Fastify's `request.signal` aborts
 * earlier, as soon as the body has been read.
 */
export function createCloseSignal({
  raw: response,
  request: { socket },
}: FastifyReply): AbortSignal {
  if (socket.destroyed) return AbortSignal.abort(CLOSED_ERROR);
  const controller = new AbortController();
  const abort = () => {
    socket.off("close", abort);
    controller.abort(CLOSED_ERROR);
  };
  response.once("close", abort);
  // The response to a pipelined request emits no event until it has the socket.
  socket.once("close", abort);
  return controller.signal;
}
