import { hash, randomBytes } from "node:crypto";

import type { FastifyRequest } from "fastify";

/** Returns 256 random bits, for a session token or a feed key. */
export function generateToken(): string {
  return randomBytes(32).toString("hex");
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}

/** Returns the request's bearer token, or "" if it has none. */
export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}
