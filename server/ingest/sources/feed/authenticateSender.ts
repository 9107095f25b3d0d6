import type { FastifyRequest } from "fastify";

import type { Database } from "../../../platform/database/schema";
import { readBearerToken } from "../../../platform/http/bearerTokens";
import { HttpError } from "../../../platform/http/errors";
import type { GameSource } from "../../games/gameChange";
import { findFeedSource } from "./feedKeys";

/** Returns the source whose feed key `request` carries. Throws a 401 without an active key. */
export async function authenticateSender(
  database: Database,
  request: FastifyRequest,
): Promise<GameSource> {
  const source = await findFeedSource(database, readBearerToken(request));
  if (!source) {
    throw new HttpError(401, "unauthorized", "Send an active feed key as the bearer token.");
  }
  return source;
}
