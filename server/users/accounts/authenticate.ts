import type { FastifyRequest } from "fastify";

import type { User } from "@chalkline/core/schemas/accounts";

import type { DataContext } from "../../platform/context";
import { hashToken, readBearerToken } from "../../platform/http/bearerTokens";
import { HttpError } from "../../platform/http/errors";
import { findSessionUser } from "./sessions";
import { hasTombstone } from "./sessionTombstones";

/** Builds the 401 for `tokenHash`, which matches no session. */
export async function buildSessionError(
  { database }: DataContext,
  tokenHash: string,
): Promise<HttpError> {
  return (await hasTombstone(database, tokenHash))
    ? new HttpError(401, "account_deleted", "This account has been deleted.")
    : new HttpError(401, "unauthorized", "Please sign in.");
}

/** Returns the user whose session token `request` carries, or throws a 401. */
export async function requireUser(context: DataContext, request: FastifyRequest): Promise<User> {
  const token = readBearerToken(request);
  const user = await findSessionUser(context, token);
  if (!user) throw await buildSessionError(context, hashToken(token));
  return user;
}

/** Returns the signed-in admin, or throws a 401 or 403. */
export async function requireAdmin(context: DataContext, request: FastifyRequest): Promise<User> {
  const user = await requireUser(context, request);
  if (user.role !== "admin") throw new HttpError(403, "forbidden", "Only admins can do that.");
  return user;
}
