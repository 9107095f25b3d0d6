import type { FastifyRequest } from "fastify";

import type { User } from "@chalkline/core/schemas/accounts";

import type { DataContext } from "../../platform/context";
import { readBearerToken } from "../../platform/http/bearerTokens";
import { HttpError } from "../../platform/http/errors";
import { findSessionUser } from "./sessions";

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, "unauthorized", "Please sign in.");
}

/** Returns the user whose session token `request` carries, or throws a 401. */
export async function requireUser(context: DataContext, request: FastifyRequest): Promise<User> {
  const user = await findSessionUser(context, readBearerToken(request));
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Returns the signed-in admin, or throws a 401 or 403. */
export async function requireAdmin(context: DataContext, request: FastifyRequest): Promise<User> {
  const user = await requireUser(context, request);
  if (user.role !== "admin") throw new HttpError(403, "forbidden", "Only admins can do that.");
  return user;
}
