import type { FastifyReply } from "fastify";

import { HttpError } from "./errors";

const HOST_PATTERN = /^([\w.-]{1,253}|\[[\da-f:.]{2,45}\])(:\d{1,5})?$/i;

/**
 * Returns the origin by which the client addressed the server, for absolute URLs in `reply`. The
 * client controls that value, so `reply` is marked private, and no cache may keep the result.
 */
export function resolveReplyOrigin(reply: FastifyReply): string {
  const { protocol, host } = reply.request;
  if (!HOST_PATTERN.test(host)) {
    throw new HttpError(400, "invalid_request", "The Host header must be a host name and port.");
  }
  reply.header("cache-control", "private, no-cache");
  return `${protocol === "https" ? "https" : "http"}://${host}`;
}
