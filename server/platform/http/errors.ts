import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import pg from "pg";

import { DatabaseUnavailableError } from "../database/createDatabase";

const RETRY_AFTER_SECONDS = 5;

/** An error response whose `message` is fit to show to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(subject: string): HttpError {
  return new HttpError(404, "not_found", `We couldn't find that ${subject}.`);
}

export function createOverloadError(): HttpError {
  return new HttpError(503, "overloaded", "Chalkline is busy. Please try again in a few seconds.");
}

/** The SQLSTATE codes for text that PostgreSQL cannot store, such as U+0000. */
const INVALID_TEXT_SQL_STATES = ["22021", "22P05"];

/** Whether the account was deleted between the request's authentication and its write. */
function isDeletedUserError(error: Error): boolean {
  return error instanceof pg.DatabaseError && Boolean(error.constraint?.endsWith("_user_id_fkey"));
}

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;

  if (error instanceof DatabaseUnavailableError) {
    request.log.warn({ err: error, req: request }, "A request failed");
    const message = "Chalkline is unavailable for a moment. Please try again.";
    return new HttpError(503, "database_unavailable", message);
  }

  const issue = error.validation?.[0];
  if (issue) {
    const message = issue.message ?? "Invalid value";
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    // A schema's own messages are whole sentences; zod's defaults need the field's name.
    return new HttpError(
      400,
      "invalid_request",
      message.endsWith(".") ? message : `${field}: ${message}.`,
    );
  }
  if (INVALID_TEXT_SQL_STATES.includes(error.code)) {
    return new HttpError(
      400,
      "invalid_request",
      "The text holds a character that can't be stored.",
    );
  }
  if (isDeletedUserError(error)) return new HttpError(401, "unauthorized", "Please sign in.");
  if (error.statusCode === 415) {
    const message =
      "Set Content-Type to application/json, or to application/xml for a press-box file.";
    return new HttpError(415, "invalid_request", message);
  }
  if (error.statusCode === 413) {
    const limitKilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
    return new HttpError(
      413,
      "too_large",
      `The request is over the limit of ${limitKilobytes} KB.`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, "invalid_request", error.message);
  }
  request.log.error({ err: error, req: request }, "A request failed");
  return new HttpError(500, "server_error", "Something went wrong on our side. Please try again.");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToHttpError(error, request);
  if (statusCode === 503) reply.header("retry-after", RETRY_AFTER_SECONDS);
  void reply.status(statusCode).send({ error: { code, message } });
}
